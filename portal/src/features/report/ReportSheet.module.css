.figures,
.charts {
  display: grid;
  gap: var(--mantine-spacing-sm);
}

.figures {
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
}

.charts {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(340px, 40%)), 1fr));
}

.printOnly {
  display: none;
}

@page {
  margin: 10mm;
}

@media print {
  /* While a report is open, it is all that prints. */
  body:has(.sheet) *:not(:has(.sheet), .sheet, .sheet *) {
    display: none !important;
  }

  :has(.sheet) {
    margin: 0 !important;
    padding: 0 !important;
    background: none;
    color-scheme: light !important;
  }

  .sheet {
    padding-right: 2px;
    zoom: var(--print-zoom);
    color: var(--color-text);
    print-color-adjust: exact;
  }

  .printOnly {
    display: block;
  }
}
