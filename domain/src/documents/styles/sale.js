import { css } from '../html.js';

export const SALE_STYLES = css`
  main {
    counter-reset: section;
  }
  section {
    margin-top: 14px;
    counter-increment: section;
  }
  h2 {
    margin-bottom: 6px;
    color: var(--primary);
    font-size: 13px;
    break-after: avoid;
  }
  h2::before {
    content: counter(section) '. ';
  }

  .summary {
    display: flex;
    justify-content: space-between;
    gap: 24px;
    padding: 12px 16px;
    border-bottom: 3px solid var(--accent);
    border-radius: 8px 8px 0 0;
    background: var(--primary);
    color: #fff;
  }
  .plan-name {
    font-size: 18px;
    font-weight: 700;
    line-height: 26px;
  }
  .summary-total {
    flex: none;
    text-align: right;
  }
  .amount {
    font-size: 22px;
    font-weight: 700;
    line-height: 26px;
  }
  .summary-details {
    padding: 7px 16px;
    border-radius: 0 0 8px 8px;
    background: var(--primary-container);
  }

  .field-grid {
    border: 1px solid var(--outline);
    border-radius: 8px;
  }
  .field-grid .field {
    flex: 0 0 20%;
    padding: 4px 10px;
  }
  .field-grid .double {
    flex-basis: 40%;
  }
  .field-grid .wide {
    flex: 1;
  }
  .field-grid .field + .field {
    border-left: 1px solid var(--outline);
  }
  .field-row + .field-row {
    border-top: 1px solid var(--outline);
  }

  th,
  td {
    padding: 4px 10px;
    vertical-align: top;
    white-space: nowrap;
  }
  thead th {
    background: var(--primary-container);
    color: var(--primary);
    font-size: 9.5px;
    font-weight: 600;
  }
  .name {
    width: 100%;
    min-width: 100px;
    white-space: normal;
  }
  .number {
    text-align: right;
  }
  .total {
    break-before: avoid;
  }
  .total > * {
    border-bottom: 0;
    color: var(--primary);
    font-size: 13px;
    font-weight: 700;
    padding-top: 6px;
    padding-bottom: 0;
  }
  .bands tbody tr > * {
    padding-top: 2px;
    padding-bottom: 2px;
    font-weight: 400;
  }
  .bands tbody .current > * {
    color: var(--primary);
    font-weight: 700;
  }

  .notice {
    margin-top: 10px;
    padding: 7px 10px;
    border-radius: 8px;
    background: var(--warning-container);
    color: var(--warning);
  }
  h3 {
    font-size: inherit;
  }
  .prose {
    margin-bottom: 7px;
    line-height: 17px;
  }
  .lines {
    white-space: pre-wrap;
  }

  .signature {
    display: flex;
    border: 1px solid var(--outline);
    border-radius: 8px;
    overflow: hidden;
  }
  figure {
    flex: 1;
    padding: 10px 20px 12px;
    text-align: center;
  }
  img {
    display: block;
    width: 100%;
    height: 104px;
    object-fit: contain;
  }
  figcaption {
    margin-top: 2px;
    padding-top: 6px;
    border-top: 1px solid;
  }
  .signature dl {
    flex: 1;
    padding: 16px 20px;
    background: var(--primary-container);
  }
  dd + dt {
    margin-top: 14px;
  }
  .verification-code {
    color: var(--primary);
    font:
      700 18px/26px Menlo,
      Consolas,
      monospace;
  }
`;
