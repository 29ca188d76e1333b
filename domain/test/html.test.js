import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { html } from '../src/documents/html.js';

describe('html', () => {
  it('escapes each character that can end text or an attribute', () => {
    assert.equal(html`${`<>&"'`}`.source, '&lt;&gt;&amp;&quot;&#39;');
  });

  it('escapes the values of a nested template once', () => {
    assert.equal(html`<p>${html`<b>${'&'}</b>`}</p>`.source, '<p><b>&amp;</b></p>');
  });

  it('escapes the items of an array', () => {
    assert.equal(html`${['<', html`<br />`]}`.source, '&lt;<br />');
  });

  it('does not trust a plain object that resembles a template', () => {
    assert.doesNotMatch(html`${{ source: '<script>' }}`.source, /script/);
  });

  it('omits null, undefined and false, but not zero', () => {
    assert.equal(html`${[null, undefined, false, 0]}`.source, '0');
  });
});
