import { html } from './html.js';
import { BASE_STYLES } from './styles/base.js';

export const EMPTY_VALUE = '—';

const LOGO = html`
  <svg class="logo" viewBox="-8 -7 80 80" aria-hidden="true">
    <rect x="-8" y="-7" width="80" height="80" rx="16" fill="#003F75" />
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M12 47V27L32 9l20 18v20" stroke="#fff" stroke-width="5" />
      <path d="M11 57h42" stroke="#F5B83D" stroke-width="6" />
    </g>
    <path
      d="M32 45c-7-5-11-9-11-13.5a5.8 5.8 0 0 1 11-2.5 5.8 5.8 0 0 1 11 2.5C43 36 39 40 32 45z"
      fill="#fff"
    />
  </svg>
`;

/** @param {{ label: string, value: ?string, className?: string }[]} fields */
export function renderFieldRow(fields) {
  const renderField = ({ label, value, className }) => html`
    <div class="field ${className}">
      <dt>${label}</dt>
      <dd>${value || EMPTY_VALUE}</dd>
    </div>
  `;
  return html`<dl class="field-row">${fields.map(renderField)}</dl>`;
}

/** Returns a complete HTML document as a string. `reference` is printed opposite the title. */
export function renderDocument({ language, title, reference, styles, body }) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${reference.value}</title>
        <style>
          ${[BASE_STYLES, styles]}
        </style>
      </head>
      <body>
        <header>
          ${LOGO}
          <div class="heading">
            <p class="brand">Soleira</p>
            <h1>${title}</h1>
          </div>
          <dl class="reference">
            <dt>${reference.label}</dt>
            <dd>${reference.value}</dd>
          </dl>
        </header>
        <main>${body}</main>
      </body>
    </html>`.source;
}
