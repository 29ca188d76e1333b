import { useNavigation } from '@react-navigation/native';

import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { useTranslation } from '@hooks/useTranslation';

import { AmountRow } from '../AmountRow';
import { NoticeLink } from '../NoticeLink';

const TONE_BY_SYNC_STATE = { pending: 'info', failed: 'error', conflict: 'warning' };
const PRICE_FLAGS = ['price_mismatch', 'catalog_outdated'];

export function RejectionNotice({ reason }) {
  const { t } = useTranslation();
  return (
    <Notice tone="error" title={t('sales.detail.rejectReason')}>
      <Text color="error">{reason}</Text>
    </Notice>
  );
}

export function SyncStateNotice({ syncState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = TONE_BY_SYNC_STATE[syncState];
  if (!tone) return null;
  return (
    <Notice
      tone={tone}
      icon={syncState === 'pending' ? 'cloud-upload-outline' : 'cloud-alert-outline'}
      message={t(`sales.detail.syncState.${syncState}`)}
    >
      <NoticeLink
        tone={tone}
        label={t('sales.detail.openSyncCenter')}
        onPress={() => navigation.navigate('SyncCenter')}
      />
    </Notice>
  );
}

function TotalComparison({ signedTotalCents, currentTotalCents, tone }) {
  const { t } = useTranslation();
  return (
    <>
      <AmountRow label={t('sales.review.signedTotal')} cents={signedTotalCents} color={tone} />
      {currentTotalCents === null ? (
        <Text weight="semibold" color={tone}>
          {t('sales.review.noCurrentTotal')}
        </Text>
      ) : (
        <AmountRow
          label={t('sales.review.currentTotal')}
          cents={currentTotalCents}
          color={tone}
          weight="semibold"
        />
      )}
    </>
  );
}

export function ReviewFlagNotices({ detail: { sale, snapshot, review } }) {
  const { t } = useTranslation();
  const firstPriceFlag = review.flags.find((flag) => PRICE_FLAGS.includes(flag));
  return review.flags.map((flag) => {
    const tone = flag === 'price_mismatch' ? 'error' : 'warning';
    return (
      <Notice
        key={flag}
        tone={tone}
        title={t(`sales.review.flags.${flag}.title`)}
        message={t(`sales.review.flags.${flag}.message`)}
      >
        {flag === firstPriceFlag && snapshot && (
          <TotalComparison
            signedTotalCents={sale.monthlyTotalCents}
            currentTotalCents={review.currentTotalCents}
            tone={tone}
          />
        )}
      </Notice>
    );
  });
}
