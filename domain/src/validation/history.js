import { CONTACT_OUTCOMES, HISTORY_ENTRY_TYPES } from '../constants.js';
import { SALE_STATUSES } from '../saleStatus.js';
import {
  checkInstant,
  checkNote,
  checkOption,
  checkOptional,
  checkUuid,
  collectErrors,
  isBlank,
} from './fields.js';

/** The `outcome` of a `status_change` entry is the sale's new status. */
export function validateHistoryEntry(values) {
  const isStatusChange = values.type === 'status_change';
  return collectErrors({
    type: checkOption(values.type, HISTORY_ENTRY_TYPES),
    saleId: isStatusChange ? checkUuid(values.saleId) : checkOptional(values.saleId, checkUuid),
    outcome: isStatusChange
      ? checkOption(values.outcome, SALE_STATUSES)
      : checkOptional(values.outcome, (outcome) => checkOption(outcome, CONTACT_OUTCOMES)),
    text: checkNote(values.text),
    followUpAt: checkOptional(values.followUpAt, checkInstant),
    at: checkInstant(values.at),
  });
}

/** Adds the rules for a contact that is being logged at the instant `values.at`. */
export function validateContactForm(values) {
  return collectErrors({
    outcome: isBlank(values.outcome) && isBlank(values.text) ? 'outcome_or_note_required' : null,
    followUpAt: values.followUpAt && values.followUpAt <= values.at ? 'past_time' : null,
    ...validateHistoryEntry(values),
  });
}
