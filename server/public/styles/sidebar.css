.sidebar {
  --focus-color: var(--accent);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 24px 12px 16px;
  overflow-y: auto;
  background: var(--app-bar);
  color: var(--on-app-bar);

  a {
    color: inherit;
    text-decoration: none;
  }

  small {
    color: var(--on-app-bar-variant);
  }

  nav {
    flex: 1;
  }

  ul {
    display: grid;
    gap: 2px;
    margin: 0;
    padding: 12px 0;
    list-style: none;
  }

  ul + ul {
    border-top: 1px solid var(--app-bar-highlight);
  }

  nav a {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 10px 12px;
    border-radius: var(--radius-control);
    color: var(--on-app-bar-variant);
    font-weight: 500;
  }

  nav a:is(:hover, [aria-current]),
  button:hover {
    background: var(--app-bar-highlight);
    color: var(--on-app-bar);
  }

  nav [aria-current] .icon {
    color: var(--accent);
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  line-height: 1.2;

  .logo {
    width: 40px;
  }

  strong {
    font-size: 1.25rem;
    font-weight: 700;
  }
}

.sidebar-account {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 0 0 4px;
  border-top: 1px solid var(--app-bar-highlight);

  .avatar {
    background: var(--app-bar-highlight);
    color: inherit;
  }

  button {
    display: flex;
    padding: 8px;
    border: 0;
    border-radius: var(--radius-control);
    background: none;
    color: inherit;
    cursor: pointer;
  }
}

.sidebar-user {
  flex: 1;
  min-width: 0;
  font-size: 0.8125rem;

  > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media (800px <= width < 1240px) {
  .sidebar {
    gap: 8px;
    padding: 16px 6px 8px;

    ul {
      padding: 6px 0;
    }

    nav a {
      flex-direction: column;
      gap: 0;
      padding: 5px 0;
      font-size: 0.75rem;
    }

    .preferences {
      flex-direction: column;
      gap: 6px;
      padding: 0;
    }

    .preferences a {
      flex: 1;
    }
  }

  .brand,
  .sidebar-account {
    justify-content: center;

    > span {
      position: absolute;
      width: 1px;
      overflow: hidden;
      clip-path: inset(50%);
    }
  }

  .sidebar-account {
    padding: 8px 0 0;
  }
}
