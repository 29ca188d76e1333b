import { runInTransaction } from '../../database/statements.js';
import { findSetting, saveSetting } from '../../repositories/settings.js';
import { recordAudit } from '../audit.js';
import { CatalogError } from './CatalogError.js';
import { calculateRevision } from './entries.js';
import { parseFormFields } from './parsing/planFields.js';

const SETTING_KEY = 'defaultTerms';

const INITIAL_TERMS =
  'Coberturas, carências, coparticipação, reajustes e rescisão seguem as condições gerais do ' +
  'plano registradas pela operadora na ANS.';

/** Returns the terms with which a new plan starts. */
export function getDefaultTerms(database) {
  return findSetting(database, SETTING_KEY) ?? INITIAL_TERMS;
}

export function saveDefaultTerms(context, actor, { values, revision }) {
  const { terms } = parseFormFields(values, ['terms']);
  runInTransaction(context.database, () => {
    const currentTerms = getDefaultTerms(context.database);
    if (terms === currentTerms) return;
    const currentRevision = calculateRevision(currentTerms);
    if (revision !== currentRevision) {
      const difference = {
        kind: 'defaultTerms',
        before: { terms: currentTerms },
        after: { terms },
      };
      throw new CatalogError([{ code: 'stale_form' }], {
        differences: [difference],
        currentRevision,
      });
    }
    saveSetting(context.database, SETTING_KEY, terms);
    recordAudit(context, actor, 'default_terms_changed', {});
  });
}
