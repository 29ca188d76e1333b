import { css } from '../html.js';

export const COMPARISON_STYLES = css`
  .field-row {
    gap: 24px;
    margin-bottom: 10px;
    padding-top: 8px;
    border-top: 1px solid var(--outline);
  }
  .field:last-child {
    text-align: right;
  }
  dd,
  .truncated {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  table {
    table-layout: fixed;
    font-size: 12px;
  }

  thead th,
  thead td {
    padding: 8px 8px 10px;
    border-bottom: 3px solid var(--accent);
    background: var(--primary);
    color: #fff;
    font-size: 10.5px;
    font-weight: 400;
  }
  thead th {
    text-align: center;
    vertical-align: top;
  }
  thead td {
    width: 34%;
    padding-left: 16px;
    border-top-left-radius: 8px;
  }
  thead th:last-child {
    border-top-right-radius: 8px;
  }
  .badge-area {
    height: 19px;
  }
  .badge-area span {
    padding: 2px 8px;
    border-radius: 8px;
    background: var(--accent);
    color: #00213f;
    font-size: 9.5px;
    font-weight: 700;
  }
  .plan-name {
    display: -webkit-box;
    height: 34px;
    margin-bottom: 4px;
    overflow: hidden;
    font-size: 14px;
    font-weight: 700;
    line-height: 17px;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .amount {
    font-size: 17px;
    font-weight: 700;
    line-height: 22px;
    white-space: nowrap;
  }
  .missing-ages {
    padding-top: 4px;
    line-height: 13px;
  }

  tbody th,
  tbody td {
    padding: 7px 8px;
    white-space: nowrap;
  }
  tbody th {
    padding-left: 16px;
    padding-right: 0;
  }
  tbody td {
    text-align: center;
  }
  .compact tbody tr > * {
    padding-top: 2px;
    padding-bottom: 2px;
    font-size: 11px;
  }
  .group-title th {
    border-bottom: 0;
    background: var(--primary-container);
    color: var(--primary);
    font-size: 11px;
    font-weight: 700;
  }
  .warning th {
    background: var(--warning-container);
    color: var(--warning);
  }
  .row-label {
    display: flex;
    align-items: baseline;
    gap: 5px;
  }
  .detail {
    flex: none;
    color: var(--muted);
    font-size: 10px;
    font-weight: 400;
    line-height: 1;
  }
  .best {
    color: var(--success);
    font-weight: 700;
  }
  .unpriced {
    color: var(--error);
  }
`;
