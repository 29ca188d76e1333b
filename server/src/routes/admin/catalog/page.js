import { setFlash } from '../../../pages/flash.js';
import { loadPage, sliceRange } from '../../../pages/pagination.js';
import { renderPage } from '../../../pages/render.js';
import { findPublication } from '../../../repositories/catalogVersions.js';
import { CatalogError } from '../../../services/catalog/CatalogError.js';
import {
  getDifferenceType,
  listFieldChanges,
  listPriceChanges,
} from '../../../services/catalog/differences.js';
import { findBandCents, listDistinctBands } from '../../../services/catalog/entries.js';
import {
  describeIssue,
  describeIssues,
  describePlan,
  describeWarnings,
} from '../../../services/catalog/messages.js';

export const CATALOG_URL = '/admin/catalog';

const CONFLICT_CODES = ['stale_form', 'stale_review', 'overwrites_draft', 'unresolved_conflicts'];

const nameCollator = new Intl.Collator('pt-BR', { numeric: true });

export function setViewHelpers(request, response, next) {
  const { locals } = response;
  const percentFormat = new Intl.NumberFormat(locals.language, {
    style: 'percent',
    signDisplay: 'always',
    minimumFractionDigits: 1,
  });
  Object.assign(locals, {
    catalogUrl: CATALOG_URL,
    describeIssues: (issues) => describeIssues(locals, issues),
    describePlan: (plan) => describePlan(locals, plan),
    describeWarnings: (warnings) => describeWarnings(locals, warnings),
    formatPercentChange: (before, after) => percentFormat.format(after / before - 1),
    findBandCents,
    getDifferenceType,
    listDistinctBands,
    listFieldChanges,
    listPriceChanges,
  });
  next();
}

export function sortByName(items) {
  return items.toSorted((first, second) => nameCollator.compare(first.name, second.name));
}

export function paginateItems(query, items) {
  return loadPage(query, (range) => sliceRange(items, range));
}

export function renderCatalogPage(response, view, data) {
  renderPage(response, `catalog/${view}`, { styles: ['catalog'], failure: null, ...data });
}

/** Renders one of the pages that share the catalogue's header and tabs. */
export function renderTabPage(response, tab, { database, draft, ...data }) {
  const header = {
    tab,
    publication: findPublication(database, draft.catalogVersion),
    changeCount: draft.changes.size,
  };
  const title = response.locals.t(`catalog.tabs.${tab}`);
  renderCatalogPage(response, tab, { title, header, ...data });
}

/** @param {string} path Relative to the catalogue's URL. */
export function redirectWithFlash(response, path, messageKey, values) {
  setFlash(response, response.locals.t(messageKey, values));
  response.redirect(303, CATALOG_URL + path);
}

/**
 * Returns a POST handler that runs `submit`. If the catalogue refuses it, the handler calls
 * `renderForm(request, response, failure)` with the error's issues, details and `fieldErrors`.
 */
export function createSubmitHandler(renderForm, submit) {
  return async (request, response) => {
    try {
      await submit(request, response);
    } catch (error) {
      if (!(error instanceof CatalogError)) throw error;
      const { issues, details } = error;
      const fieldErrors = Object.fromEntries(
        issues
          .filter(({ field }) => field)
          .map((issue) => [issue.field, describeIssue(response.locals, issue)]),
      );
      response.status(CONFLICT_CODES.includes(issues[0].code) ? 409 : 400);
      renderForm(request, response, { issues, fieldErrors, ...details });
    }
  };
}
