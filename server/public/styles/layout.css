.shell {
  --sidebar-width: 240px;
  display: grid;
  grid-template-columns: var(--sidebar-width) minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(var(--app-bar) 0 0) 0 0 / var(--sidebar-width) 100% no-repeat;
}

.preferences {
  --focus-color: var(--accent);
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 0 4px;

  div {
    display: flex;
    padding: 2px;
    border: 1px solid var(--app-bar-highlight);
    border-radius: var(--radius-control);
  }

  a {
    display: grid;
    place-items: center;
    width: 34px;
    height: 28px;
    border-radius: 6px;
    color: var(--on-app-bar-variant);
    font-size: 0.75rem;
    text-decoration: none;
  }

  a:is(:hover, [aria-current]) {
    background: var(--app-bar-highlight);
    color: var(--on-app-bar);
  }

  .icon {
    width: 16px;
    height: 16px;
  }
}

.content {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1360px;
  margin: 0 auto;
  padding: 28px 32px 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 4px;
  font-size: 0.8125rem;

  .icon {
    width: 16px;
  }
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 20px;

  &.with-aside {
    grid-template-columns: minmax(0, 1fr) 340px;
  }

  > .stack {
    gap: 20px;
  }
}

.narrow {
  max-width: 760px;
}

.card-layout {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 28px;
  min-height: 100vh;
  padding: 32px 16px;
  background: var(--app-bar);

  > header {
    display: grid;
    justify-items: center;
    color: var(--on-app-bar-variant);
    text-align: center;
  }

  > header strong {
    color: var(--on-app-bar);
    font-size: 2rem;
    font-weight: 700;
  }

  .logo {
    width: 60px;
  }

  main {
    --control-height: 48px;
    width: 100%;
    max-width: 420px;
    padding: 32px;
    border-radius: 20px;
    background: var(--surface);
    box-shadow: 0 24px 48px rgb(0 0 0 / 22%);
  }

  /* iOS zooms into a focused input whose text is smaller than 16px. */
  input,
  .button {
    font-size: 1rem;
  }

  .empty-state {
    padding: 8px 0;
  }
}

/* A navigation rail replaces the sidebar, so that the tables still fit. */
@media (800px <= width < 1240px) {
  .shell {
    --sidebar-width: 96px;
  }

  .content {
    padding-inline: 20px;
  }
}

@media (width < 1100px) {
  .columns,
  .columns.with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 800px) {
  .shell {
    display: block;
    background: none;
  }

  .sidebar {
    position: static;
    height: auto;

    ul {
      display: flex;
      flex-wrap: wrap;
      padding: 4px 0;
    }
  }

  .content {
    padding: 20px 16px;
  }
}

@media print {
  .shell {
    display: block;
    background: none;
  }

  .sidebar {
    display: none;
  }
}
