import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@components/atoms/BrandMark';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useSession } from '@context/SessionContext';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

import { SignInForm } from './SignInForm';
import { SignOutNotice } from './SignOutNotice';
import { useIsCompact } from './useIsCompact';

export function SignInScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { notice } = useSession();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollContent bounces={false} contentStyle={styles.content}>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <BrandMark size={isCompact ? 56 : 68} />
          <View style={styles.brandTexts}>
            <Text variant="display" color="onAppBar">
              Soleira
            </Text>
            <Text color="onAppBarVariant">{t('auth.tagline')}</Text>
          </View>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" variant="headline">
            {t('auth.signIn')}
          </Text>
          {notice && <SignOutNotice notice={notice} />}
          <SignInForm
            initialEmail={notice?.email}
            onForgotPassword={(email) => navigation.navigate('PasswordReset', { email })}
          />
          {!notice && (
            <View style={styles.footer}>
              <Notice message={t('auth.offlineHint')} />
            </View>
          )}
        </View>
      </ScrollContent>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.appBar },
  content: { padding: 0, paddingBottom: 0, gap: 0 },
  brand: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  compactBrand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  brandTexts: { flexShrink: 1, gap: spacing.xs },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  footer: { marginTop: 'auto' },
});
