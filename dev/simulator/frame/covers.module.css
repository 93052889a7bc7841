.cover {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: calc(var(--inset-top) + 16px) calc(var(--inset-right) + 16px) calc(var(--inset-bottom) + 16px)
    calc(var(--inset-left) + 16px);
  background: var(--ground);
  overflow-y: auto;
}

.cover p,
.notification p {
  margin: 0;
}

.cover b,
.notification b {
  display: block;
  font-family: var(--extraBold);
}

.cover button {
  flex: none;
  align-self: center;
  min-height: 48px;
  margin-top: auto;
  padding: 0 24px;
  border: 1px solid;
  border-radius: 24px;
  background: none;
  color: inherit;
  font: 16px var(--semiBold);
  cursor: pointer;
}

.banners {
  position: absolute;
  inset: calc(var(--inset-top) + 8px) 8px auto;
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  max-width: 420px;
  margin: auto;
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  text-align: left;
}

.banners .notification {
  box-shadow: 0 4px 24px #0005;
}

@media (prefers-reduced-motion: no-preference) {
  .banners .notification {
    animation: drop 0.25s ease-out;
  }
}

@keyframes drop {
  from {
    transform: translateY(-120px);
  }
}

.lockScreen {
  background: #0d1b2e;
  color: #fff;
  text-align: center;
}

.lockScreen > :first-child {
  align-self: center;
  margin-top: auto;
}

.bigClock {
  font: 76px/1.1 var(--semiBold);
}

.systemSettings h2 {
  margin: 0;
  font: 24px var(--extraBold);
}

.mapApp {
  background: color-mix(in srgb, var(--ground), var(--green) 16%);
}

.mapApp > svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.roads {
  stroke: color-mix(in srgb, var(--ground), var(--secondary) 50%);
  stroke-width: 15;
}

.route {
  stroke: var(--link);
  stroke-width: 20;
}

.mapApp footer {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: auto;
  padding: 12px 12px 12px 20px;
  border-radius: 24px;
  background: var(--surface);
}
