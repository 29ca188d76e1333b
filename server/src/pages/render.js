import { readFileSync } from 'node:fs';
import path from 'node:path';
import ejs from 'ejs';
import { consumeFlash } from './flash.js';
import { renderIcon } from './icons.js';
import { buildUrl, updateUrl } from './urls.js';

const VIEW_DIRECTORY = path.join(import.meta.dirname, '../../views');
const templatesByName = new Map();

function getTemplate(name) {
  if (!templatesByName.has(name)) {
    const filename = path.join(VIEW_DIRECTORY, `${name}.ejs`);
    templatesByName.set(name, ejs.compile(readFileSync(filename, 'utf8'), { filename }));
  }
  return templatesByName.get(name);
}

/** `true` renders a boolean attribute. `false`, null and undefined omit the attribute. */
function renderAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => (value ?? false) !== false)
    .map(([name, value]) => (value === true ? name : `${name}="${ejs.escapeXML(value)}"`))
    .join(' ');
}

/**
 * Templates call `render` where EJS offers `include`, which would also pass the caller's data and
 * so fill a partial's optional parameters by accident.
 */
function renderTemplate(locals, name, data) {
  const render = (partialName, parameters) => renderTemplate(locals, partialName, parameters);
  const helpers = { render, renderAttributes, renderIcon, buildUrl, updateUrl };
  return getTemplate(name)({ ...locals, ...helpers, ...data });
}

function sendInLayout(response, layout, view, data) {
  const { locals, req: request } = response;
  const content = renderTemplate(locals, view, data);
  const flash = consumeFlash(request, response);
  const body = renderTemplate(locals, layout, { content, flash });
  const { title, styles = [], scripts = [] } = data;
  response.send(renderTemplate(locals, 'layouts/document', { title, styles, scripts, body }));
}

/**
 * Sends `view` beside the sidebar.
 *
 * @param {{ title: string, styles?: string[], scripts?: string[] }} data Also the view's variables.
 */
export function renderPage(response, view, data) {
  sendInLayout(response, 'layouts/sidebar', view, data);
}

/** Sends `view` in a centred card, for visitors who are not signed in. */
export function renderCardPage(response, view, data) {
  sendInLayout(response, 'layouts/card', view, data);
}
