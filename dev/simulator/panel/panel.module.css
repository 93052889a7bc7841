.panel {
  box-sizing: border-box;
  flex: 0 1 1040px;
  min-width: 0;
  padding: 12px clamp(16px, 2.5vw, 32px) 8px;
  container-type: inline-size;
}

.panel :focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding-bottom: 12px;
}

.panel hgroup {
  flex: 1 1 200px;
}

.panel h1 {
  margin: 0;
  font: 28px/1.3 var(--extraBold);
}

@container (min-width: 740px) {
  .columns {
    display: grid;
    grid-template-columns: minmax(0, 1fr) minmax(0, min(44%, 400px));
    gap: 32px;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions > * {
  flex-grow: 1;
}

.actions select {
  flex: 100 1 210px;
  min-width: 0;
  min-height: 44px;
  padding: 2px 8px 0;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: 15px var(--semiBold);
  text-overflow: ellipsis;
}

.view {
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--surface);
  overflow: hidden;
}

.dashboard {
  display: grid;
  grid-template-columns: 104px 1fr auto;
  align-items: center;
  gap: 12px;
  padding: 8px 12px;
  border-top: 1px solid var(--hairline);
  font-variant-numeric: tabular-nums;
}

.dashboard b {
  font-family: var(--semiBold);
  white-space: nowrap;
}

.dashboard progress {
  width: 100%;
  accent-color: var(--link);
}

.fault {
  margin: 0;
  color: var(--danger);
  overflow-wrap: anywhere;
}

@media (max-width: 799px) {
  .panel {
    flex: none;
  }

  .rotate {
    display: none;
  }
}
