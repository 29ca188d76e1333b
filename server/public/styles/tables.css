.table-scroll {
  position: relative;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

th,
td {
  padding: 10px 12px;
  text-align: left;

  &:first-child {
    padding-left: 20px;
  }

  &:last-child {
    padding-right: 20px;
  }
}

th {
  font-weight: 600;
}

thead th {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  white-space: nowrap;
}

:is(tbody, tfoot) tr {
  border-top: 1px solid var(--outline-variant);
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

/* A right-aligned column needs extra space before a left-aligned one. */
.numeric + :is(th, td):not(.numeric) {
  padding-left: 28px;
}

th[scope='rowgroup'] {
  padding-block: 6px;
  background: var(--primary-container);
  font-size: 0.8125rem;
}

/* The link's overlay makes its whole row clickable. */
tr:has(.row-link) {
  position: relative;

  &:hover {
    background: var(--surface-variant);
  }
}

.row-link {
  color: inherit;

  &::after {
    position: absolute;
    inset: 0;
    content: '';
  }

  &:hover {
    color: var(--primary);
    text-decoration: none;
  }
}

.pager {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  padding: 12px 20px;
  font-size: 0.8125rem;

  span {
    flex: 1;
  }
}
