import { LIMITS, listUnnamedBeneficiaries, parseAge } from '@soleira/domain';
import { useMemo, useState } from 'react';

const EMPTY_AGE_TEXTS = Array(LIMITS.dependentCount + 1).fill('');

function parseAgeTexts(ageTexts) {
  const fields = ageTexts.map((text) => {
    const age = parseAge(text);
    return { text, age, isInvalid: age === null && text.trim() !== '' };
  });
  const hasInvalidAge = fields.some((field) => field.isInvalid);
  // A total that skipped the beneficiary with the invalid age would be a wrong price.
  const ages = hasInvalidAge ? [] : fields.map(({ age }) => age).filter((age) => age !== null);
  return { fields, hasInvalidAge, ages, beneficiaries: listUnnamedBeneficiaries(ages) };
}

/** Holds the age fields of a quick quote, the holder's first. An empty field is ignored. */
export function useQuoteAges() {
  const [ageTexts, setAgeTexts] = useState(EMPTY_AGE_TEXTS);
  const parsedAges = useMemo(() => parseAgeTexts(ageTexts), [ageTexts]);

  function setAgeText(fieldIndex, newText) {
    setAgeTexts((texts) => texts.map((text, index) => (index === fieldIndex ? newText : text)));
  }

  return { ...parsedAges, setAgeText, clearAges: () => setAgeTexts(EMPTY_AGE_TEXTS) };
}
