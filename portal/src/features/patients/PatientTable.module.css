.frame {
  container-type: inline-size;
  overflow: hidden;
}

.row {
  position: relative;
}

/* The name's link covers its row. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
}

/* Keeps the tooltips of the grades above that link. */
.grades {
  position: relative;
  width: fit-content;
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
