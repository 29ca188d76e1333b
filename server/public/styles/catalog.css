.message-list {
  display: grid;
  gap: 4px;
  margin: 8px 0 0;
  padding-left: 18px;
}

.plan-terms {
  max-height: 280px;
  overflow-y: auto;
  font-size: 0.875rem;
  outline-offset: -2px;
}

.price-grid {
  thead th {
    vertical-align: bottom;
  }

  thead:has(.button) th {
    vertical-align: middle;
  }

  th:has(.field) {
    width: 320px;
  }

  .button .icon {
    width: 16px;
    height: 16px;
  }

  .field {
    min-width: 200px;
    color: var(--on-surface);
    text-align: left;
  }

  select {
    font-size: 0.875rem;
    font-weight: 400;
    text-overflow: ellipsis;
  }
}

.price-form {
  --control-height: 36px;

  table-layout: fixed;

  td {
    padding-block: 6px;
    vertical-align: baseline;
  }

  /* The column headers already label the inputs on screen. */
  label {
    position: absolute;
    clip-path: inset(50%);
  }
}

.pasted-text {
  font-family: ui-monospace, monospace;
  font-size: 0.875rem;
  tab-size: 14;
}

.file-input {
  padding: 56px 32px;
  border: 2px dashed var(--outline);
  border-radius: var(--radius-card);
  background: var(--surface-variant);
  cursor: pointer;

  &:hover {
    border-color: var(--primary);
  }

  &::file-selector-button {
    margin-right: 16px;
    padding: 10px 16px;
    border: 0;
    border-radius: var(--radius-card);
    background: var(--primary-container);
    color: var(--primary);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}

.publish-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 16px;

  > :first-child {
    flex: 1 1 320px;
  }

  .checkbox {
    margin-top: 8px;
    font-weight: 600;
  }
}

.difference {
  border-left: 4px solid var(--tone-stripe);

  .table-scroll {
    outline-offset: -2px;
  }

  tbody :is(th, td) {
    vertical-align: top;
  }

  .before {
    color: var(--on-surface-variant);
  }

  .after {
    background: var(--primary-container);
  }
}

.change-actions {
  justify-content: flex-end;
}

.price-changes {
  th:first-child {
    width: 128px;
    white-space: nowrap;
  }

  .after {
    font-weight: 600;
  }
}

.field-changes {
  table-layout: fixed;

  th:first-child {
    width: 240px;
  }
}

.field-values {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 12px 20px;
  font-size: 0.875rem;

  > :last-child {
    grid-column: 1 / -1;
  }
}
