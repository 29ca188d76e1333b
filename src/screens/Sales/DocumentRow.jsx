import { formatVerificationCode } from '@soleira/domain';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '@components/atoms/Icon';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useSalePdf } from '@hooks/useSalePdf';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

const ICON_BY_KIND = { proposal: 'file-pdf-box', contract: 'file-sign' };

/** Previews or shares a PDF. The props are a SaleDocument. */
export function DocumentRow(document) {
  const { kind, sale, snapshot } = document;
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { previewPdf, sharePdf, isOpening } = useSalePdf(document);
  const caption =
    kind === 'contract'
      ? t('sales.documents.code', { code: formatVerificationCode(sale.contentHash) })
      : t('sales.documents.pricedOn', { date: formatDate(snapshot.pricingDate, 'shortWithYear') });
  return (
    <View style={styles.row}>
      <View style={styles.iconTile}>
        {isOpening ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Icon name={ICON_BY_KIND[kind]} color="primary" />
        )}
      </View>
      <View style={styles.texts}>
        <Text weight="semibold">{t(`sales.documents.${kind}.title`)}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <IconButton
        icon="eye-outline"
        label={t(`sales.documents.${kind}.preview`)}
        disabled={isOpening}
        onPress={previewPdf}
      />
      <IconButton
        icon="share-variant-outline"
        label={t(`sales.documents.${kind}.share`)}
        disabled={isOpening}
        onPress={sharePdf}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.md },
});
