.section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px 0 20px;
  border-top: 1px solid var(--hairline);
}

.section h2 {
  margin: 0;
  font: 17px/1.3 var(--extraBold);
}

.hint {
  margin: 0;
  color: var(--secondary);
  font-size: 14px;
}

.action {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px 0 12px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: 15px/1.2 var(--semiBold);
  cursor: pointer;
}

/* Overpass sits high in its line. */
.action span,
.segments label {
  padding-top: 2px;
}

.action:hover {
  border-color: var(--secondary);
}

.action:active {
  opacity: 0.8;
}

.action[aria-disabled='true'] {
  border-color: var(--hairline);
  opacity: 0.5;
  cursor: default;
}

.action[data-primary] {
  min-width: 124px;
  border-color: var(--blue);
  background: var(--blue);
  box-shadow:
    inset 0 0 0 2px var(--blue),
    inset 0 0 0 4px #fff;
  color: #fff;
  font: 17px var(--extraBold);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}

.row > span {
  flex: 0 0 92px;
}

.segments {
  display: flex;
  flex: 1 1 280px;
  padding: 2px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--surface);
}

.segments label {
  position: relative;
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: 32px;
  padding-inline: 4px;
  border-radius: 5px;
  font: 14px/1.2 var(--semiBold);
  text-align: center;
}

.segments label:hover {
  background: var(--stage);
}

.segments label:has(:checked) {
  background: color-mix(in srgb, var(--surface), var(--link) 14%);
  box-shadow: inset 0 0 0 1.5px var(--link);
  color: var(--link);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.toggle {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 28px;
  cursor: pointer;
}

.toggle input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0 0 2px;
  accent-color: var(--link);
}

@media (pointer: coarse) {
  .segments label,
  .toggle {
    min-height: 44px;
  }
}
