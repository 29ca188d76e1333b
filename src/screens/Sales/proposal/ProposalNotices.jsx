import { useNavigation } from '@react-navigation/native';

import { Notice } from '@components/molecules/Notice';
import { useTranslation } from '@hooks/useTranslation';

import { AmountRow } from '../AmountRow';
import { NoticeLink } from '../NoticeLink';

/** Shows the total that the client last saw beside today's, when the sale has changed since. */
export function ChangeNotice({ proposal }) {
  const { sale, state, currentSnapshot, isOutdated, hasTotalChanged } = proposal;
  const { t } = useTranslation();
  if (!isOutdated) return null;
  return (
    <Notice
      tone="warning"
      title={t(`sales.proposal.changed.${state}.title`)}
      message={t(`sales.proposal.changed.${state}.message`)}
    >
      {hasTotalChanged && (
        <AmountRow
          label={t('sales.proposal.previousTotal')}
          cents={sale.monthlyTotalCents}
          color="warning"
        />
      )}
      <AmountRow
        label={hasTotalChanged ? t('sales.proposal.newTotal') : t('sales.proposal.sameTotal')}
        cents={currentSnapshot.monthlyTotalCents}
        color="warning"
        weight="semibold"
      />
    </Notice>
  );
}

/** Shows the `rejectReason` of the sale that this one replaces. */
export function CorrectionNotice({ proposal: { sale, previousRejectReason } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!previousRejectReason) return null;
  return (
    <Notice title={t('sales.proposal.previousRejection')} message={previousRejectReason}>
      <NoticeLink
        tone="info"
        label={t('sales.proposal.correctClient')}
        onPress={() => navigation.navigate('ClientDetail', { clientId: sale.clientId })}
      />
    </Notice>
  );
}
