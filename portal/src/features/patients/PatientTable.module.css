.frame {
  container-type: inline-size;
  overflow: hidden;
}

.row {
  cursor: pointer;
}

.compact {
  white-space: nowrap;
}

@container (max-width: 900px) {
  .wideOnly {
    display: none;
  }
}

/* Each row becomes a card of two columns. */
@container (max-width: 700px) {
  .frame thead {
    display: none;
  }

  .row {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    padding-block: 8px;
  }

  .row > * {
    padding-block: 4px;
  }

  .row > :nth-child(even) {
    justify-self: end;
  }

  .flags {
    grid-column: 1 / -1;
  }
}
