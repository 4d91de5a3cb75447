.app-layer {
  display: flex;
  flex-direction: column;
  background: #0f172a;
  box-shadow:
    0 0 0 8px black,
    0 0 0 10px #454a56,
    0 24px 70px black;
}

.system-layer {
  z-index: 1;
  outline: 2px solid black;
  outline-offset: -1px;
}

.status-bar {
  position: absolute;
  inset: 0 26px auto 34px;
  display: flex;
  justify-content: space-between;
  height: var(--safe-area-top);
  font: 15px var(--font-strong);
  pointer-events: none;
}

.status-bar > div {
  display: flex;
  align-items: center;
  gap: 5px;
}

.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  align-content: start;
  row-gap: 22px;
  padding: calc(var(--safe-area-top) + 28px) 16px;
  background: linear-gradient(160deg, #155e75, #312e81 55%, #4a1d5e);
}

.home-screen button {
  display: grid;
  justify-items: center;
  gap: 6px;
  font-size: 12px;
}

.app-icon {
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 23%;
}

.unlatch-icon {
  width: 60px;
  background: #0f172a;
}

[data-blocked="true"] .app-icon {
  filter: brightness(0.5);
}

.opened-app {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 10px;
  padding: 32px;
  background: var(--page);
  font-size: 15px;
  text-align: center;
}

.opened-app h2 {
  margin-top: 10px;
  font-size: 22px;
}

.opened-app button {
  width: 220px;
  height: 50px;
  margin-top: 28px;
  border-radius: 14px;
  background: var(--control);
  font-family: var(--font-strong);
}

.shield {
  background: #0f172a;
}

.shield button {
  background: var(--accent);
  color: black;
}

.prompt-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 55%);
}

.prompt {
  display: grid;
  width: 270px;
  border-radius: 16px;
  background: var(--control);
  font-size: 16px;
  text-align: center;
}

.prompt h2 {
  padding: 20px 18px;
}

.prompt button {
  height: 46px;
  border-top: 1px solid #454a56;
  color: var(--system-blue);
}

.notification-banner {
  position: absolute;
  inset: var(--safe-area-top) 10px auto;
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: 22px;
  background: var(--control);
  box-shadow: 0 8px 30px black;
  font-size: 14px;
  pointer-events: none;
  animation: show-banner 5s;
}

@keyframes show-banner {
  0%,
  100% {
    transform: translateY(-200%);
  }

  6%,
  94% {
    transform: none;
  }
}
