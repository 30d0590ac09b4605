@import './fonts.css';

:root {
  --surface: light-dark(#ffffff, #151e2f);
  --border: light-dark(#d5dbe4, #273349);
  --text-secondary: light-dark(#566173, #a2aec2);
  color-scheme: light dark;
  font:
    14px / 1.4 '-apple-system',
    sans-serif;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: light-dark(#d9dee6, #232a36);
}

iframe,
#controls {
  height: clamp(568px, 100vh - 48px, 844px);
}

iframe {
  width: 390px;
  border: 10px solid #05070c;
  border-radius: 52px;
  background: #12233f;
  box-shadow: 0 24px 60px rgb(0 0 0 / 30%);
}

#controls > div {
  display: grid;
  grid-template: 100% / repeat(2, minmax(0, 370px));
  gap: 12px;
  height: 100%;
}

.control-column {
  display: flex;
  flex-direction: column;
  gap: 12px;
  overflow-y: auto;
}

section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

h2,
h3,
p {
  margin: 0;
  font-size: inherit;
}

h2 {
  font-size: 16px;
}

p,
small {
  display: block;
  color: var(--text-secondary);
}

label {
  display: flex;
  align-items: center;
  gap: 8px;
}

button,
select,
input {
  padding: 8px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  font: inherit;
  text-align: left;
}

button:enabled:hover {
  background: light-dark(#e9effe, #1c2d52);
  cursor: pointer;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
