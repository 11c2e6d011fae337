.card {
  height: 100%;
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 16px;
  border: 1px solid var(--color-inputBorder);
  color: var(--color-text);
}

.card:hover {
  background: var(--color-surfaceMuted);
}

.card[data-checked] {
  border-color: var(--color-text);
  box-shadow: inset 0 0 0 1px var(--color-text);
  background: var(--color-selected);
}
