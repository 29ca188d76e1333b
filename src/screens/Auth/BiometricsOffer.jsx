import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useAction } from '@hooks/useAction';
import { useBiometrics } from '@hooks/useBiometrics';
import { useTranslation } from '@hooks/useTranslation';

export function BiometricsOffer({ onDone }) {
  const { t } = useTranslation();
  const { enableBiometrics } = useBiometrics();
  const { runAction, isRunning } = useAction(async () => {
    if (await enableBiometrics()) await onDone();
  });
  return (
    <>
      <AppBar isTopLevel title={t('auth.pin.saved')} />
      <ScrollContent>
        <EmptyState
          icon="fingerprint"
          title={t('auth.biometrics.offerTitle')}
          message={t('auth.biometrics.offerMessage')}
        />
      </ScrollContent>
      <BottomBar>
        <Button variant="outlined" label={t('auth.biometrics.notNow')} onPress={onDone} />
        <Button label={t('auth.biometrics.use')} isLoading={isRunning} onPress={runAction} />
      </BottomBar>
    </>
  );
}
