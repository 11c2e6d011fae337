body {
  background: var(--color-background);
}

.mantine-Modal-title {
  font-size: 20px;
  font-weight: 800;
}

/* Mantine only recolours the border, which is too faint to follow by keyboard. */
.mantine-Input-wrapper:not([data-variant='unstyled'])
  > :is(input, select, textarea, div):focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.mantine-NativeSelect-input {
  text-overflow: ellipsis;
}

.mantine-Alert-body {
  gap: 4px;
}

.mantine-Table-table {
  --table-border-color: var(--color-border);
  --table-hover-color: var(--color-background);
}

.mantine-Table-th {
  color: var(--color-textSecondary);
  font-size: var(--mantine-font-size-xs);
}

.mantine-Badge-root {
  --badge-fz: var(--mantine-font-size-xs);
  --badge-height: 24px;
  min-width: max-content;
  letter-spacing: 0;
  text-transform: none;
}

.mantine-Tabs-list {
  --tab-border-color: var(--color-border);
}

.mantine-Skeleton-root::after {
  background-color: var(--color-border);
}

.mantine-Tabs-tab {
  color: var(--color-textSecondary);
  font-weight: 600;
}

.mantine-Tabs-tab[data-active] {
  color: var(--color-text);
}

.mantine-SegmentedControl-label {
  color: var(--color-text);
}

.mantine-SegmentedControl-indicator {
  border: 1px solid var(--color-inputBorder);
  background-color: var(--color-surface);
}

.mantine-Notification-title,
.mantine-Notification-description {
  color: var(--color-text);
}

@media print {
  body {
    background: none;
  }

  [data-print='hidden'] {
    display: none !important;
  }
}
