.page {
  --stage: color-mix(in srgb, var(--ground), var(--hairline) 45%);
  display: flex;
  align-items: flex-start;
  min-height: 100dvh;
  background: var(--ground);
  color: var(--text);
  font: 15px/1.4 var(--regular);
  font-synthesis: none;
}

.message {
  max-width: 30em;
  margin: auto;
  padding: 24px;
}

.message h1 {
  font: 24px/1.25 var(--extraBold);
}

@media (max-width: 799px) {
  .page {
    flex-direction: column;
    align-items: stretch;
  }
}
