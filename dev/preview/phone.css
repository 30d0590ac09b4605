@import './fonts.css';

:root {
  --inset-top: 48px;
  --inset-bottom: 24px;
  color-scheme: light dark;
  font-family: '-apple-system', sans-serif;
  text-rendering: geometricPrecision;
}

* {
  scrollbar-width: none;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100vh;
  overflow: clip;
}

/* Yoga lets text shrink below its longest word; CSS flex items do not by default. */
[dir='auto'] {
  overflow-wrap: anywhere !important;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override the element that reads it. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A covered screen keeps its layout on a phone. Without a height, FlashList renders every item. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 0 26px;
  color: white;
  font-size: 15px;
  font-weight: 600;
  pointer-events: none;

  time {
    flex: 1;
  }
}

.home-indicator {
  position: fixed;
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
  pointer-events: none;
}

.date-time-picker {
  padding: 20px;
  border: 0;
  border-radius: 20px;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  label {
    display: grid;
    gap: 12px;
    font-weight: 600;
  }

  input,
  button {
    min-height: 48px;
    padding: 0 12px;
    font: inherit;
  }

  footer {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
    margin-top: 16px;
  }
}
