import { css } from '../html.js';

/** A4 in points. Android and Chromium take the margin from `@page`; iOS needs it as an option. */
export const PAGE_POINTS = { width: 595, height: 842, margin: 40 };

export const BASE_STYLES = css`
  @page {
    size: A4;
    margin: ${PAGE_POINTS.margin}pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: #4b5563;
      font:
        9px Inter,
        Roboto,
        Arial,
        sans-serif;
    }
  }
  :root {
    --primary: #003f75;
    --primary-container: #e3edf7;
    --accent: #f5b83d;
    --muted: #4b5563;
    --outline: #d5dae1;
    --warning: #7c3d06;
    --warning-container: #fef3c7;
    --success: #1b5e20;
    --error: #cd060e;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    /* Chromium clips a border that touches the edge of the page area. */
    padding: 0 1px;
    background: #fff;
    color: #111827;
    font:
      11.5px/16px Inter,
      -apple-system,
      Roboto,
      'Segoe UI',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  @media screen {
    body {
      max-width: ${PAGE_POINTS.width}pt;
      margin: 0 auto;
      padding: min(5vw, ${PAGE_POINTS.margin}pt);
    }
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 14px;
  }
  .logo {
    flex: none;
    width: 44px;
    height: 44px;
  }
  .heading {
    flex: 1;
  }
  .brand {
    color: var(--muted);
    font-size: 12px;
    font-weight: 600;
  }
  h1 {
    color: var(--primary);
    font-size: 20px;
    line-height: 25px;
    letter-spacing: -0.3px;
  }
  .reference {
    text-align: right;
  }
  .reference dd {
    color: var(--primary);
    font-size: 15px;
    font-weight: 700;
    line-height: 22px;
  }
  dt {
    color: var(--muted);
    font-size: 9.5px;
    line-height: 13px;
  }
  dd {
    font-weight: 500;
  }
  strong {
    font-weight: 600;
  }
  .field-row {
    display: flex;
  }
  .field {
    flex: 1;
    min-width: 0;
  }
  table {
    width: 100%;
    border-spacing: 0;
  }
  tr,
  .no-break {
    break-inside: avoid;
  }
  th {
    font-weight: 500;
    text-align: left;
  }
  td {
    font-variant-numeric: tabular-nums;
  }
  tbody th,
  tbody td {
    border-bottom: 1px solid var(--outline);
  }
  .note {
    margin-top: 10px;
    color: var(--muted);
    font-size: 10px;
    line-height: 14px;
    break-before: avoid;
  }
`;
