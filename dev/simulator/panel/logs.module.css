.log {
  height: 232px;
  padding: 0 12px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--surface);
  overflow-y: auto;
  overflow-anchor: none;
}

.log > p {
  padding-top: 12px;
}

.log > * + * {
  border-top: 1px solid var(--stage);
}

.log time,
.log small {
  color: var(--secondary);
  font: 13px var(--regular);
  font-variant-numeric: tabular-nums;
}

.log b,
.entry[data-kind='phrase'] {
  font-family: var(--semiBold);
}

.entry {
  display: grid;
  grid-template-columns: 28px 1fr auto;
  align-items: center;
  gap: 10px;
  min-height: 28px;
  padding: 6px 0;
}

.entry > :first-child {
  justify-self: center;
}

.entry p {
  margin: 2px 0 0;
}

.entry[data-kind='event'] {
  color: var(--secondary);
}

.entry[data-kind='silence'] {
  color: var(--success);
}

.entry[data-kind='wrongWarning'] {
  color: var(--danger);
}

.request summary {
  display: grid;
  grid-template-columns: auto 1fr auto auto;
  align-items: baseline;
  gap: 10px;
  padding: 10px 0 8px;
  color: var(--secondary);
  font-size: 14px;
  cursor: pointer;
}

.request summary::before {
  content: '›';
}

.request[open] summary::before {
  transform: rotate(90deg);
}

.request summary span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.request b {
  color: var(--text);
}

.request pre {
  margin: 0 0 12px;
  font-size: 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
