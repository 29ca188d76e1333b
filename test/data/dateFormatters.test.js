import { createDateFormatters } from '@i18n/dateFormatters';
import { createTranslator } from '@i18n/translator';

import { TODAY } from '../../domain/test/builders';

test.each([
  ['2027-02-01', 'pt-BR', '1º de fevereiro de 2027'],
  ['2027-02-21', 'pt-BR', '21 de fevereiro de 2027'],
  ['2027-02-01', 'en', '1 February 2027'],
])('formats %s in %s as "%s"', (calendarDate, language, expectedText) => {
  const { formatDate } = createDateFormatters(createTranslator(language), TODAY);

  expect(formatDate(calendarDate)).toBe(expectedText);
});
