.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height, 40px);
  padding: 0 16px;
  border: 1px solid light-dark(#d1d5db, #4b5563);
  border-radius: var(--radius-card);
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
  transition: background-color 120ms;

  &:hover {
    background: var(--primary-container);
    text-decoration: none;
  }

  &:active {
    translate: 0 1px;
  }

  &.primary {
    border-color: transparent;
    background: var(--primary);
    color: var(--on-primary);
  }

  &.primary:hover {
    background: color-mix(in srgb, var(--primary) 86%, var(--on-surface));
  }

  &.danger {
    --primary: var(--error);
    --primary-container: light-dark(#fef2f2, #451414);
  }

  &.text {
    border-color: transparent;
  }

  &.text:not(:hover) {
    background: none;
  }

  &.small {
    min-height: 32px;
    padding: 0 12px;
    border-radius: var(--radius-control);
    font-size: 0.8125rem;
  }

  &.icon-only {
    padding: 0 9px;
  }

  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
}

input,
select,
textarea {
  accent-color: var(--primary);
  font: inherit;
}

:where(input:not([type='checkbox'], [type='radio']), select, textarea) {
  width: 100%;
  min-height: var(--control-height, 40px);
  padding: 7px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: inherit;

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    --focus-color: var(--error);
    border-color: var(--error);
  }

  &:disabled {
    background: var(--background);
    color: var(--on-surface-variant);
  }

  &::placeholder {
    color: light-dark(#6b7280, #9ca3af);
  }
}

textarea {
  min-height: 104px;
  resize: vertical;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;

  label {
    font-size: 0.8125rem;
    font-weight: 600;
    line-height: 20px;
  }

  label span {
    color: var(--on-surface-variant);
    font-weight: 400;
  }
}

.control {
  position: relative;
  display: flex;
  align-items: center;

  .icon {
    position: absolute;
    left: 10px;
    color: var(--on-surface-variant);
    pointer-events: none;
  }

  .icon + input {
    padding-left: 36px;
    text-overflow: ellipsis;
  }

  select {
    padding-right: 32px;
    appearance: none;
  }

  select + .icon {
    inset: auto 8px auto auto;
  }
}

.field-hint,
.field-error {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}

.field-error {
  color: var(--error);
  font-weight: 500;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;

  input {
    flex: none;
    width: 18px;
    height: 18px;
    margin: 0;
  }
}

/* Six columns. A field takes three unless it has a span class. */
.form-grid {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 16px;

  > * {
    grid-column: span 3;
  }

  > .span-1 {
    grid-column: span 1;
  }

  > .span-2 {
    grid-column: span 2;
  }

  > .span-4 {
    grid-column: span 4;
  }

  > .span-6 {
    grid-column: span 6;
  }

  @media (width < 800px) {
    display: flex;
    flex-direction: column;
  }
}

.form-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 12px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 8px 12px;
  padding: 16px 20px;
  font-size: 0.875rem;

  .field {
    flex: 0 1 200px;
  }

  .field.wide {
    flex-basis: 320px;
  }

  .field.compact {
    flex-basis: 148px;
  }

  .field:has([type='date']) {
    flex: 0 0 148px;
  }

  .field.grow {
    flex: 1 0 180px;
  }

  .button {
    margin-top: 24px;
  }

  @media (width >= 1000px) {
    flex-wrap: nowrap;
  }
}
