import { useMemo, useState } from 'react';

import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

function listExcludedIds(beneficiaries, includedIds) {
  if (!includedIds) return [];
  return beneficiaries
    .filter(({ id, relationship }) => relationship !== 'holder' && !includedIds.includes(id))
    .map(({ id }) => id);
}

/** The state holds the excluded ids, so a dependent added by a pull starts selected too. */
export function useBeneficiarySelection(beneficiaries, initialIds) {
  const { t } = useTranslation();
  const { showErrorMessage } = useToast();
  const [excludedIds, setExcludedIds] = useState(() => listExcludedIds(beneficiaries, initialIds));
  const selectedBeneficiaries = useMemo(
    () => beneficiaries.filter(({ id }) => !excludedIds.includes(id)),
    [beneficiaries, excludedIds],
  );

  function toggleBeneficiary({ id, relationship }) {
    if (relationship === 'holder') {
      showErrorMessage(t('simulation.holderRequired'));
    } else if (excludedIds.includes(id)) {
      setExcludedIds(excludedIds.filter((excludedId) => excludedId !== id));
    } else {
      setExcludedIds([...excludedIds, id]);
    }
  }

  return { selectedBeneficiaries, toggleBeneficiary };
}
