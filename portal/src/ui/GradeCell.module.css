.cell {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  border-radius: var(--mantine-radius-sm);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
}

.cell[data-large='true'] {
  font-size: var(--mantine-font-size-md);
}

.cell:empty {
  border: 1px dashed var(--color-inputBorder);
}
