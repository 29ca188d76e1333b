.month-summary {
  --focus-color: var(--accent);
  display: grid;
  grid-template-columns: minmax(280px, auto) minmax(0, 1fr);
  gap: 24px 32px;
  padding: 24px 28px;
  border-radius: 16px;
  background: var(--app-bar);
  color: var(--on-app-bar);

  dt,
  figcaption {
    color: var(--on-app-bar-variant);
    font-size: 0.8125rem;
  }

  @media (width < 1000px) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.month-totals {
  display: grid;
  align-content: space-between;
  gap: 16px;

  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 12px 40px;
  }

  dl > :first-child {
    grid-column: span 2;
  }

  dd {
    font-size: 1.5rem;
    font-weight: 700;
    line-height: 1.25;
    letter-spacing: -0.02em;
  }

  dl > :first-child dd {
    font-size: 2.25rem;
  }
}

.month-switcher {
  display: flex;
  align-items: center;
  gap: 8px;

  h2 {
    flex: 1;
  }

  h2::first-letter {
    text-transform: uppercase;
  }

  a,
  span {
    display: flex;
    padding: 6px;
    border-radius: 50%;
    background: var(--app-bar-highlight);
    color: inherit;
  }

  a:hover {
    color: var(--accent);
  }

  span {
    opacity: 0.35;
  }
}

.day-chart {
  display: block;
  overflow: visible;

  rect {
    fill: #7db4e6;
  }

  [data-empty] rect {
    fill: rgb(255 255 255 / 24%);
  }

  text {
    fill: var(--on-app-bar-variant);
    font-size: 0.6875rem;
    text-anchor: middle;
  }

  .count,
  g:hover rect {
    fill: var(--on-app-bar);
    font-weight: 600;
  }

  [data-today] :is(rect, text) {
    fill: var(--accent);
    font-weight: 700;
  }

  @media (width < 800px) {
    g:not(:nth-child(5n)) text:not(.count) {
      display: none;
    }
  }
}

.equal-height {
  align-items: stretch;

  > .card {
    display: flex;
    flex-direction: column;
  }

  .pager {
    margin-top: auto;
  }

  .empty-state {
    flex: 1;
    align-content: center;
  }
}

.totals td:first-child {
  width: 55%;
}

.share-bar {
  display: block;
  width: 100%;
  height: 6px;
  margin: 4px 0 2px;
  border-radius: 3px;
  background: var(--primary-container);
  fill: var(--primary);
}
