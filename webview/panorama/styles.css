html {
  /* Follows Dynamic Type on iOS. Android's WebView scales text by itself. */
  font: -apple-system-body;
  font-family: -apple-system, Roboto, Inter, sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#viewer {
  /* Unlike `hidden`, `clip` does not scroll to a focused marker outside the view. */
  overflow: clip;
  background: none;
  font-family: inherit;
  touch-action: none;
}

/* The app shows progress and errors. The "about" message is a link, which cannot open. */
.pnlm-load-box,
.pnlm-error-msg,
.pnlm-about-msg {
  display: none !important;
}

/* Where markers overlap, the worst state is on top. */
.layer-locked {
  z-index: 2;
}
.layer-unlocked {
  z-index: 3;
}
.layer-selected {
  z-index: 4;
}
.layer-failed {
  z-index: 5;
}

/* The button is centred on the hotspot. Its pin stands above, to leave the device visible. */
.marker {
  position: relative;
  display: block;
  width: 48px;
  height: 48px;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.marker:active {
  opacity: 0.75;
}

.pin {
  position: absolute;
  bottom: 50%;
  left: 50%;
  display: grid;
  justify-items: center;
  transform: translateX(-50%);
}

.stem {
  position: relative;
  width: 2px;
  height: 26px;
  background: #fff;
  box-shadow: 0 0 3px rgb(17 24 39 / 60%);
}

.stem::after {
  content: '';
  position: absolute;
  bottom: -4px;
  left: -3px;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: inherit;
  box-shadow: inherit;
}

.selected .stem {
  background: #1d4ed8;
  box-shadow: 0 0 0 1.5px #fff;
}

.disc {
  z-index: 1;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border: 2.5px solid #fff;
  border-radius: 50%;
  background: var(--fill);
  box-shadow: 0 2px 8px rgb(17 24 39 / 45%);
  color: var(--glyph);
}

.stale .disc {
  border-color: var(--outline);
  background: #fff;
  color: #566173;
}

.stale.failed .disc {
  color: var(--outline);
}

.selected .disc {
  box-shadow:
    0 0 0 3px #1d4ed8,
    0 0 0 4.5px #fff;
}

.ionicon {
  width: 18px;
  height: 18px;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 40px;
}

.label {
  margin-bottom: 4px;
  width: max-content;
  max-width: 10rem;
  padding: 1px 7px;
  border-radius: 8px;
  background: #fff;
  box-shadow: 0 1px 4px rgb(17 24 39 / 35%);
  color: #111827;
  font-size: 0.8125rem;
  font-weight: 700;
  overflow-wrap: break-word;
}

.selected .label {
  margin-bottom: 8px;
  padding: 4px 10px;
  border-radius: 10px;
}

.name {
  display: none;
  color: #566173;
  font-weight: 500;
}

.selected .name {
  display: block;
}

.aiming .pnlm-hotspot-base {
  opacity: 0.7;
  pointer-events: none;
}

#crosshair {
  position: absolute;
  inset: 0;
  display: none;
  width: 52px;
  height: 52px;
  margin: auto;
  border: 3px solid #1d4ed8;
  border-radius: 50%;
  background: radial-gradient(#1d4ed8 3px, #fff 3.5px 5px, transparent 5.5px);
  box-shadow:
    0 0 0 2px #fff,
    inset 0 0 0 2px #fff,
    0 0 0 100vmax rgb(11 18 32 / 14%);
  pointer-events: none;
}

.aiming #crosshair {
  display: block;
}
