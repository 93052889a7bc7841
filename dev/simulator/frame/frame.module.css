.stage {
  position: sticky;
  top: 0;
  display: grid;
  flex: 1 0 auto;
  place-items: center;
  height: 100dvh;
  padding: 0 32px;
  background: var(--stage);
}

.screen {
  --inset-top: 44px;
  --inset-right: 0px;
  --inset-bottom: 24px;
  --inset-left: 0px;
  position: relative;
  width: 380px;
  height: min(820px, 100dvh - 48px);
  border-radius: 44px;
  background: #000;
  box-shadow:
    0 0 0 9px #08090a,
    0 0 0 11px #5b636b;
  overflow: clip;
  isolation: isolate;
}

/* The camera's cut-out. */
.screen::after {
  content: '';
  position: absolute;
  inset: 10px 0 auto;
  width: 96px;
  height: 26px;
  margin: auto;
  border-radius: 13px;
  background: #08090a;
}

.stage[data-landscape] .screen {
  --inset-top: 0px;
  --inset-right: 44px;
  --inset-bottom: 20px;
  --inset-left: 44px;
  width: clamp(380px, 100vw - 440px, 820px);
  height: min(380px, 100dvh - 48px);
}

.stage[data-landscape] .screen::after {
  inset: 0 auto 0 10px;
  width: 26px;
  height: 96px;
}

.stage[data-landscape] .statusBar {
  display: none;
}

.app {
  display: flex;
  height: 100%;
  isolation: isolate;
}

.app[inert] {
  visibility: hidden;
}

/* Light on a dark screen and dark on a light one. */
.systemBars {
  position: absolute;
  inset: 0;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.statusBar {
  display: flex;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 2px 30px 0 38px;
  font: 15px var(--semiBold);
}

.statusBar span {
  display: flex;
  align-items: center;
  gap: 5px;
}

.homeBar {
  position: absolute;
  inset: auto 0 8px;
  width: 128px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: #fff;
}

/* Stands in for env(safe-area-inset-*): see use-safe-area.ts. */
[style*='env(safe-area-inset-top)'] {
  padding: var(--safe-area-top) var(--safe-area-right) var(--safe-area-bottom) var(--safe-area-left) !important;
}

/* A window as narrow as a phone is the phone. */
@media (max-width: 799px) {
  .stage {
    position: static;
    padding: 0;
  }

  .screen,
  .stage[data-landscape] .screen {
    --inset-top: 0px;
    --inset-right: 0px;
    --inset-bottom: 0px;
    --inset-left: 0px;
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
    contain: size;
  }

  .screen::after,
  .systemBars {
    display: none;
  }
}
