.panel {
  position: fixed;
  inset: 0 0 0 calc(var(--screen-left) + var(--screen-width) + 44px);
  z-index: 2;
  display: grid;
  align-content: start;
  gap: 14px;
  padding: var(--screen-top) var(--screen-left) 24px 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

[aria-busy="true"] .panel,
[aria-busy="true"] .action {
  cursor: progress;
}

.panel-handle {
  display: none;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel-header h1 {
  font-size: 20px;
  letter-spacing: -0.3px;
}

.panel-error {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 10px 14px;
  border-radius: 10px;
  background: #4c1d1d;
  color: #fecaca;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(330px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}

.panel-columns > div {
  display: grid;
  gap: 12px;
}

.panel-card {
  display: grid;
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.panel-card > header {
  display: flex;
  align-items: center;
  gap: 8px;
  font-variant-numeric: tabular-nums;
}

.panel-card h2 {
  flex: 1;
  font-size: 14px;
}

.panel-card code {
  flex: none;
  color: var(--accent);
  font: 18px var(--font-strong);
  letter-spacing: 2px;
  user-select: all;
}

.action {
  min-height: 34px;
  padding: 0 6px;
  border-radius: 8px;
  background: var(--control);
  white-space: nowrap;
}

.action:hover {
  background: var(--control-hover);
}

.action.primary {
  min-height: 40px;
  padding: 0 18px;
  background: var(--accent);
  color: black;
  font: 14px var(--font-strong);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.button-row > * {
  flex: auto;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.setting-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.setting-row .action {
  min-height: 26px;
  padding: 0 9px;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--page);
}

.segments .action {
  flex: auto;
  background: var(--control-hover);
}

.segments .action[aria-pressed="false"] {
  background: none;
  color: var(--text-muted);
}

.segments .action[aria-pressed="false"]:hover {
  color: var(--text);
}

.segments.large .action {
  flex: 1;
  min-height: 42px;
  font: 14px var(--font-strong);
}

.segments.large .action[aria-pressed="true"] {
  background: var(--text);
  color: black;
}

.panel input[type="text"] {
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--page);
}

.panel input::placeholder {
  color: var(--text-muted);
}

.panel [role="switch"] {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat #4b5160;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

.panel [role="switch"]:checked {
  background-color: #0891b2;
  background-position: right;
}

@media (width < 820px) {
  .panel {
    inset: var(--safe-area-top) 0 0;
    padding: 16px;
    background: var(--page);
  }

  .panel[data-expanded="false"] {
    display: none;
  }

  /* The middle of the status bar is the only area where the app has no control. */
  .panel-handle {
    position: fixed;
    top: 0;
    left: calc(50% - 60px);
    z-index: 2;
    display: block;
    width: 120px;
    height: var(--safe-area-top);
  }

  .panel-handle span {
    padding: 6px 14px;
    border-radius: 14px;
    background: black;
    font: 12px var(--font-strong);
  }
}
