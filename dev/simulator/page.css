:root {
  --text: #f4f4f5;
  --text-muted: #a8adb8;
  --page: #101216;
  --surface: #1a1d23;
  --control: #292d36;
  --control-hover: #363b46;
  --border: #2b2f38;
  --accent: #22d3ee;
  --system-blue: #6cb4ff;
  --font-regular: Inter_400Regular, system-ui, sans-serif;
  --font-strong: Inter_600SemiBold, system-ui, sans-serif;

  --screen-width: 390px;
  --screen-height: min(844px, 100dvh - 48px);
  --screen-top: calc((100dvh - var(--screen-height)) / 2);
  --screen-left: max(32px, (100vw - 1180px) / 2);
  --screen-radius: 46px;
  --safe-area-top: 47px;
  --safe-area-bottom: 24px;

  color-scheme: dark;
  color: var(--text);
  background: var(--page);
}

@media (width < 820px) {
  :root {
    --screen-width: 100vw;
    --screen-height: 100dvh;
    --screen-left: 0px;
    --screen-radius: 0px;
  }
}

/*
 * react-native-web appends each modal to the body in a bare div. The transform makes that div the
 * containing block of the modal's fixed position, which confines the modal to the phone's screen.
 */
.screen-layer,
body > div:not([id], [class], [style]) {
  position: fixed;
  top: var(--screen-top);
  left: var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  border-radius: var(--screen-radius);
  overflow: clip;
  transform: translateZ(0);
  pointer-events: none;
}

:where(.screen-layer, body > div:not([id], [class], [style])) > * {
  pointer-events: auto;
}

/* A desktop browser reports no safe area, so the element that measures it gets the phone's. */
body > div[style*="safe-area-inset"] {
  padding-top: var(--safe-area-top) !important;
  padding-bottom: var(--safe-area-bottom) !important;
}

.simulator-ui {
  font: 13px / 1.4 var(--font-regular);
  -webkit-font-smoothing: antialiased;
}

:where(.simulator-ui) :where(h1, h2, p, ul, button, input, strong) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  list-style: none;
}

:where(.simulator-ui) :where(h1, h2, strong) {
  font-family: var(--font-strong);
}

:where(.simulator-ui) :where(button, label) {
  cursor: pointer;
}

.simulator-ui button:active {
  opacity: 0.7;
}

.muted {
  color: var(--text-muted);
}
