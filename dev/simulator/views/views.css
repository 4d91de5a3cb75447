.apple-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 50px;
  border: 0;
  border-radius: 14px;
  background: white;
  color: black;
  font: 15px var(--font-strong);
  cursor: pointer;
}

.simulator-ui.app-picker {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  background: var(--surface);
  font-size: 16px;
}

.app-picker-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.app-picker-bar button {
  width: 84px;
  height: 56px;
  color: var(--system-blue);
}

.app-picker-list {
  margin: 4px 16px 16px;
  border-radius: 14px;
  background: var(--control);
  overflow-y: auto;
}

.app-picker-list label {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 16px;
}

.app-picker-list label + label {
  border-top: 1px solid var(--control-hover);
}

.app-picker-list input {
  width: 22px;
  height: 22px;
  margin-left: auto;
  accent-color: var(--system-blue);
}
