// Each parser takes non-empty text, and returns `{ value }` or `{ error, ...messageParameters }`.
import { extractDigits, LIMITS } from '@soleira/domain';
import { assertNoIssues } from '../CatalogError.js';
import { createNameLookup, OPTION_NAMES } from './vocabulary.js';

export const ANS_DIGIT_COUNTS = { operatorAnsNumber: 6, planAnsNumber: 9 };

const MAX_WAITING_DAYS = 999;
const MAX_NETWORK_SIZE = 999_999;

// Copied text can carry control characters, which would make a known name a new one. White space
// and the joiner inside an emoji stay.
const INVISIBLE_PATTERN = /(?![\t-\r]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}]/gu;

const INTEGER_PATTERN =
  /^(\d{1,3}(?:[.,\s]\d{3})+|\d+)(?:[.,]0{1,2})?(?:\s*(?:dias?|days?|prestadores|providers))?$/i;

function parseLimitedText(text, max) {
  return text.length > max ? { error: 'too_long', max } : { value: text.normalize() };
}

function parseName(text) {
  return parseLimitedText(text.replace(/\s+/g, ' '), LIMITS.nameLength);
}

function parseTerms(text) {
  return parseLimitedText(text.replace(/\r\n?/g, '\n'), LIMITS.termsLength);
}

function createIntegerParser(max) {
  return (text) => {
    const match = text.match(INTEGER_PATTERN);
    const value = match && Number(extractDigits(match[1]));
    return match && value <= max ? { value } : { error: 'integer_invalid', max };
  };
}

function createOptionParser(field) {
  const findValue = createNameLookup(OPTION_NAMES[field]);
  return (text) => {
    const value = findValue(text);
    return value === undefined ? { error: 'option_invalid', optionField: field } : { value };
  };
}

function createAnsNumberParser(digitCount) {
  return (text) => {
    const value = text.replace(/^ANS[\s:nº°.-]*/i, '');
    const isValid = /^\d([ ./-]?\d)*$/.test(value) && extractDigits(value).length === digitCount;
    return isValid ? { value } : { error: 'ans_number_invalid', digitCount };
  };
}

const FIELD_PARSERS = {
  name: parseName,
  operator: parseName,
  region: parseName,
  coverage: createOptionParser('coverage'),
  accommodation: createOptionParser('accommodation'),
  coPay: createOptionParser('coPay'),
  active: createOptionParser('active'),
  waitingDays: createIntegerParser(MAX_WAITING_DAYS),
  networkSize: createIntegerParser(MAX_NETWORK_SIZE),
  operatorAnsNumber: createAnsNumberParser(ANS_DIGIT_COUNTS.operatorAnsNumber),
  planAnsNumber: createAnsNumberParser(ANS_DIGIT_COUNTS.planAnsNumber),
  terms: parseTerms,
};

/** @returns {{ value?: *, issue?: object }} Neither, if `rawText` is blank. */
export function parseField(field, rawText) {
  const text = rawText.replace(INVISIBLE_PATTERN, '').trim();
  if (text === '') return {};
  const { value, error, ...parameters } = FIELD_PARSERS[field](text);
  return error ? { issue: { code: error, value: text, ...parameters } } : { value };
}

/** Parses `fields` of a form, where only the ANS numbers may be empty. */
export function parseFormFields(values, fields) {
  const parsedValues = {};
  const issues = [];
  for (const field of fields) {
    const { value, issue } = parseField(field, values[field] ?? '');
    if (issue) issues.push({ ...issue, field });
    else if (value !== undefined || field in ANS_DIGIT_COUNTS) parsedValues[field] = value ?? null;
    else issues.push({ code: 'required', field });
  }
  assertNoIssues(issues);
  return parsedValues;
}
