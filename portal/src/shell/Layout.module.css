.bar {
  background: var(--color-heroEnd);
  color: var(--color-onHero);
}

/* Below Mantine's md breakpoint the closed menu is off screen, so its links must not take focus. */
@media (width < 62em) {
  .bar[data-collapsed='true'] {
    visibility: hidden;
  }
}

.navigation {
  overflow-y: auto;
}

.link {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 12px;
  min-height: 43px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-size: var(--mantine-font-size-md);
  font-weight: 500;
  text-decoration: none;
}

.link > span:first-of-type {
  flex: 1;
  overflow-wrap: anywhere;
}

.link:hover,
.link[aria-current='page'] {
  background: var(--color-heroStart);
}

.link[data-warning='true']:not(:hover) {
  color: var(--color-accentLight);
}

.link:focus-visible {
  outline: 2px solid var(--color-accent);
}

.liveStatus {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 18px;
  font-size: var(--mantine-font-size-sm);
}

.liveStatus::before {
  content: '';
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border: 2px solid var(--color-accent);
  border-radius: 50%;
}

.liveStatus[data-live='true']::before {
  border-color: var(--color-live);
  background: var(--color-live);
}

.notices {
  position: sticky;
  /* Above the page's own raised parts, and under Mantine's header and modals. */
  z-index: 90;
  top: calc(var(--app-shell-header-offset, 0px) + 8px);
}

.notices:empty {
  display: none;
}

.notices > * {
  border: 1px solid currentColor;
  box-shadow: var(--mantine-shadow-sm);
}

/* A control that takes the focus must not scroll under the notices. */
html:has(.notices > *) {
  scroll-padding-top: 200px;
}

.skipLink {
  position: fixed;
  z-index: 1000;
  top: 8px;
  left: 8px;
  padding: 8px 16px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  color: var(--color-text);
  transform: translateY(-200%);
}

.skipLink:focus {
  transform: none;
}

@media print {
  .main {
    min-height: 0;
    padding: 0;
  }
}
