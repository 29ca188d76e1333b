import {
  collectErrors,
  hasErrors,
  isCalendarDate,
  checkOptional,
  checkText,
  splitSearchTerms,
} from '@soleira/domain';
import { getOfficePeriod } from '../../calendar.js';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { readFields } from '../../pages/input.js';
import { formatUserReference, resolveUserReference } from '../../services/backOffice/userSearch.js';

/** A date input submits a half-typed year, such as 0027, as a valid date. */
function checkFilterDate(date) {
  return !date || (isCalendarDate(date) && /^[12]/.test(date)) ? null : 'invalid_date';
}

/**
 * Reads the filters that the lists share: search text, a user picker and a date range. A list whose
 * filters are not valid shows no rows, because ignoring a filter would show the wrong ones.
 */
export function readListFilters(database, request, response) {
  const values = readFields(request.query, ['query', 'user', 'from', 'to']);
  const { query, from, to } = values;
  const { user, errorCode } = resolveUserReference(database, values.user);
  const fieldErrors = collectErrors({
    query: checkOptional(query, checkText),
    user: errorCode,
    from: checkFilterDate(from),
    to: checkFilterDate(to) ?? (to && to < from && 'end_before_start'),
  });
  const errors = translateFieldErrors(response, { fieldErrors });
  if (hasErrors(errors)) return { values, errors, isValid: false, isActive: true };
  return {
    values: { ...values, user: user ? formatUserReference(user) : '' },
    errors,
    isValid: true,
    isActive: Object.values(values).some(Boolean),
    terms: splitSearchTerms(query),
    userId: user?.id,
    period: getOfficePeriod(from, to),
  };
}
