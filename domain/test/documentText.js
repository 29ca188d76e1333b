import assert from 'node:assert/strict';

/** Returns the text of the document's body, with tags and whitespace collapsed to one space. */
export function extractText(html) {
  return html.slice(html.indexOf('<body')).replace(/(<[^>]*>|\s)+/g, ' ');
}

export function assertShowsText(html, expected) {
  const text = extractText(html);
  assert.ok(text.includes(expected), `expected "${expected}" in "${text}"`);
}
