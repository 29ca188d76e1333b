.card {
  min-width: 0;
  overflow: clip;
  border: 1px solid var(--outline-variant);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(17 24 39 / 5%);

  > * + :not(dialog) {
    border-top: 1px solid var(--outline-variant);
  }
}

.card-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 56px;
  padding: 12px 20px;

  > a {
    flex: none;
    font-size: 0.8125rem;
  }
}

.card-body {
  padding: 20px;
}

.card-footer {
  padding: 12px 20px;
  background: var(--surface-variant);
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--tone-container);
  color: var(--tone-text);
  font-size: 0.75rem;
  font-weight: 600;
  vertical-align: middle;
  white-space: nowrap;

  .icon {
    width: 14px;
    height: 14px;
  }
}

.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--tone-container);
  color: var(--tone-text);
  font-size: 0.875rem;

  > div {
    flex: 1;
    min-width: 0;
  }

  > .button {
    align-self: center;
  }

  a:not(.button) {
    color: inherit;
    text-decoration: underline;
  }
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--tone-container, var(--primary-container));
  color: var(--tone-text, var(--primary));
  font-size: 0.8125rem;
  font-weight: 600;
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 4px;
  margin-block: auto;
  padding: 48px 24px;
  text-align: center;

  strong {
    font-size: 1.0625rem;
  }

  p {
    max-width: 440px;
    text-wrap: balance;
  }

  .button {
    margin-top: 16px;
  }
}

.empty-state-icon {
  display: flex;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);

  .icon {
    width: 32px;
    height: 32px;
  }
}

.details {
  display: grid;
  gap: 14px;

  > div {
    position: relative;
    padding-left: 32px;
  }

  .icon {
    position: absolute;
    top: 10px;
    left: 0;
  }

  dt {
    color: var(--on-surface-variant);
    font-size: 0.8125rem;
  }
}

.timeline {
  margin: 0;
  list-style: none;

  li {
    position: relative;
    padding: 0 0 16px 28px;
  }

  li:last-child {
    padding-bottom: 0;
  }

  li::before {
    position: absolute;
    top: 5px;
    left: 2px;
    width: 12px;
    height: 12px;
    border-radius: 50%;
    background: var(--tone-stripe);
    content: '';
  }

  li:not(:last-child)::after {
    position: absolute;
    inset: 21px auto -1px 7px;
    width: 2px;
    background: var(--outline-variant);
    content: '';
  }

  p {
    margin-top: 4px;
    font-size: 0.875rem;
  }
}

.flag {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--tone-text);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;

  .icon {
    width: 16px;
    height: 16px;
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  border-bottom: 1px solid light-dark(#d1d5db, #33383f);

  a {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 40px;
    margin-bottom: -1px;
    border-bottom: 2px solid transparent;
    color: var(--on-surface-variant);
    font-size: 0.875rem;
    text-decoration: none;
  }

  a:hover {
    color: var(--on-surface);
  }

  a[aria-current] {
    border-color: currentColor;
    color: var(--primary);
  }
}

dialog {
  width: 480px;
  padding: 24px;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  text-align: left;
  white-space: normal;
  box-shadow: 0 24px 48px rgb(0 0 0 / 24%);

  &::backdrop {
    background: rgb(4 16 30 / 55%);
  }

  h2 {
    margin-bottom: -8px;
    font-size: 1.25rem;
  }
}
