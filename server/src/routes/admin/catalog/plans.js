import { normalizeText } from '@soleira/domain';
import { Router } from 'express';
import { readFields, readOption, readText } from '../../../pages/input.js';
import { getDefaultTerms } from '../../../services/catalog/defaultTerms.js';
import { loadDraft } from '../../../services/catalog/draft.js';
import { getDraftEntry, savePlan, setPlanActive } from '../../../services/catalog/editing.js';
import {
  getPlanKey,
  getPriceTableKey,
  groupPriceTablesByPlan,
  listEntries,
  PLAN_FIELDS,
} from '../../../services/catalog/entries.js';
import { getCanonicalName, OPTION_NAMES } from '../../../services/catalog/parsing/vocabulary.js';
import {
  createSubmitHandler,
  paginateItems,
  redirectWithFlash,
  renderCatalogPage,
  renderTabPage,
  sortByName,
} from './page.js';
import { getFormRevision, readRevision } from './revision.js';

function matchesFilters(plan, { search, active }) {
  const text = normalizeText(`${plan.name} ${plan.operator}`);
  const terms = normalizeText(search).split(' ');
  return terms.every((term) => text.includes(term)) && (!active || active === String(plan.active));
}

function hasUnpublishedChanges(draft, planId) {
  const priceTableKeyPrefix = getPriceTableKey(planId, '');
  return [...draft.changes.keys()].some(
    (key) => key === getPlanKey(planId) || key.startsWith(priceTableKeyPrefix),
  );
}

/** A select posts an option's English name, so that the form and the import share one parser. */
function formatFormValue(field, value) {
  if (value === undefined) return '';
  if (field in OPTION_NAMES) return getCanonicalName(OPTION_NAMES[field].get(value), 'en');
  return String(value ?? '');
}

function listFormOptions(t, field) {
  return [...OPTION_NAMES[field].keys()].map((value) => ({
    value: formatFormValue(field, value),
    label: t(`catalog.options.${field}.${value}`),
  }));
}

export function createPlanRouter(context) {
  const { database } = context;
  const router = Router();

  function renderForm(request, response, failure, plan) {
    const { t } = response.locals;
    const { planId } = request.params;
    const initialValues = plan ?? { active: true, terms: getDefaultTerms(database) };
    const formatEntry = (field) => [field, formatFormValue(field, initialValues[field])];
    renderCatalogPage(response, 'planForm', {
      title: t(planId ? 'catalog.plans.edit' : 'catalog.plans.add'),
      planId,
      values: failure
        ? readFields(request.body, PLAN_FIELDS)
        : Object.fromEntries(PLAN_FIELDS.map(formatEntry)),
      listOptions: (field) => listFormOptions(t, field),
      revision: getFormRevision(request, plan, failure),
      failure,
    });
  }

  router.get('/', (request, response) => {
    const draft = loadDraft(database);
    const filters = {
      search: readText(request.query, 'search'),
      active: readOption(request.query, 'active', ['true', 'false']),
    };
    const plans = listEntries(draft.entries, 'plan');
    const matchingPlans = sortByName(plans.filter((plan) => matchesFilters(plan, filters)));
    const page = paginateItems(request.query, matchingPlans);
    const tablesByPlanId = groupPriceTablesByPlan(draft.entries);
    const rows = page.rows.map((plan) => ({
      plan,
      priceTables: tablesByPlanId.get(plan.id),
      isChanged: hasUnpublishedChanges(draft, plan.id),
    }));
    renderTabPage(response, 'plans', {
      database,
      draft,
      filters,
      page,
      rows,
      isEmpty: plans.length === 0,
    });
  });

  router.get('/plans/new', (request, response) => renderForm(request, response, null));

  router.get('/plans/:planId/edit', (request, response) => {
    const plan = getDraftEntry(loadDraft(database), getPlanKey(request.params.planId));
    renderForm(request, response, null, plan);
  });

  router.post(
    ['/plans/new', '/plans/:planId/edit'],
    createSubmitHandler(renderForm, (request, response) => {
      const plan = savePlan(context, request.user, {
        planId: request.params.planId,
        values: readFields(request.body, PLAN_FIELDS),
        revision: readRevision(request),
      });
      redirectWithFlash(response, `/plans/${plan.id}`, 'catalog.savedToDraft');
    }),
  );

  router.get('/plans/:planId', (request, response) => {
    const draft = loadDraft(database);
    const plan = getDraftEntry(draft, getPlanKey(request.params.planId));
    const regions = sortByName(listEntries(draft.entries, 'region')).map((region) => ({
      ...region,
      bands: draft.entries.get(getPriceTableKey(plan.id, region.code))?.bands,
    }));
    const isChanged = hasUnpublishedChanges(draft, plan.id);
    renderCatalogPage(response, 'plan', { title: plan.name, plan, regions, isChanged });
  });

  router.post('/plans/:planId/status', (request, response) => {
    const { planId } = request.params;
    const active = readText(request.body, 'active') === 'true';
    setPlanActive(context, request.user, { planId, active });
    redirectWithFlash(response, `/plans/${planId}`, 'catalog.savedToDraft');
  });

  return router;
}
