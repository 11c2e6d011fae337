.scroller {
  overflow-x: auto;
}

.grid {
  --name-width: 136px;
  --figure-width: 46px;
  --cell-height: 26px;
  width: 100%;
  min-width: calc(
    var(--name-width) + var(--day-count) * 18px + var(--figure-count) * var(--figure-width)
  );
  table-layout: fixed;
  border-spacing: 3px;
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.grid th,
.grid td {
  padding: 0;
}

.grid thead th {
  color: var(--color-textSecondary);
  font-weight: 400;
  line-height: 1.2;
  vertical-align: bottom;
}

.grid thead .gapDay {
  font-style: italic;
  text-decoration: underline dotted;
}

.name {
  width: var(--name-width);
  font-weight: 500;
  line-height: 1.15;
  text-align: left;
  overflow-wrap: anywhere;
}

.figure {
  width: var(--figure-width);
}

.cell {
  height: var(--cell-height);
  border-radius: 6px;
  font-weight: 700;
}

.noRecord {
  border: 1px dashed var(--color-inputBorder);
}

@media print {
  .scroller {
    overflow: visible;
  }

  .grid {
    --cell-height: 20px;
    min-width: 0;
    border-spacing: 2px;
  }

  .name {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
