import { dateMask, phoneMask, postalCodeMask, taxIdMask } from '@components/forms/masks';

const MASKS = { taxIdMask, phoneMask, postalCodeMask, dateMask };

function editText(mask, previousText, text) {
  return mask.formatValue(mask.parseText(text, previousText));
}

test.each([
  ['taxIdMask', '01234567890', '012.345.678-90'],
  ['phoneMask', '19900000142', '(19) 90000-0142'],
  ['phoneMask', '+5519900000142', '(19) 90000-0142'],
  ['phoneMask', '55999990000', '(55) 99999-0000'],
  ['phoneMask', '1932321010', '(19) 3232-1010'],
  ['postalCodeMask', '01310100', '01310-100'],
  ['dateMask', '14031988', '14/03/1988'],
])('%s shows the keystrokes %s as %s', (maskName, keystrokes, expectedText) => {
  const text = [...keystrokes].reduce(
    (text, key) => editText(MASKS[maskName], text, text + key),
    '',
  );

  expect(text).toBe(expectedText);
});

test.each([
  ['taxIdMask', 'CPF: 529.982.247-25 ', '52998224725'],
  ['phoneMask', '+55 (19) 90000-0142', '19900000142'],
  ['postalCodeMask', '13.025-000', '13025000'],
  ['dateMask', '14-03-1988', '1988-03-14'],
  ['dateMask', '4/3/1988', '1988-03-04'],
  ['dateMask', '1988-03-14', '1988-03-14'],
])('%s reads the paste "%s" as %s', (maskName, text, expectedValue) => {
  expect(MASKS[maskName].parseText(text, '')).toBe(expectedValue);
});

test('a date without leading zeros can be pasted over another date', () => {
  expect(dateMask.parseText('1/12/1990', '14/03/1988')).toBe('1990-12-01');
});

test('surplus digits stay visible', () => {
  expect(editText(taxIdMask, '', '52998224725999')).toBe('529.982.247-25999');
});

test('deleting a separator deletes the digit before it', () => {
  expect(taxIdMask.parseText('529982.247-25', '529.982.247-25')).toBe('5298224725');
});

test('deleting the space after the area code deletes its last digit', () => {
  expect(phoneMask.parseText('(19)9000', '(19) 9000')).toBe('19000');
});

test('a digit in the middle of a date can be deleted and retyped', () => {
  const textAfterDeletion = editText(dateMask, '14/03/1988', '1/03/1988');

  const text = editText(dateMask, textAfterDeletion, `15${textAfterDeletion.slice(1)}`);

  expect(text).toBe('15/03/1988');
});

test('the selected day of a date can be typed over', () => {
  const textAfterFirstDigit = editText(dateMask, '14/03/1988', '2/03/1988');

  const text = editText(dateMask, textAfterFirstDigit, `21${textAfterFirstDigit.slice(1)}`);

  expect(text).toBe('21/03/1988');
});
