import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useSession, useSessionController } from '@context/SessionContext';
import { useAction } from '@hooks/useAction';
import { useTranslation } from '@hooks/useTranslation';

const ICON_BY_ERROR_CODE = {
  database_too_new: 'cellphone-arrow-down',
  database_unavailable: 'database-alert-outline',
  deletion_incomplete: 'delete-clock-outline',
};

export function StorageErrorScreen() {
  const { t } = useTranslation();
  const { errorCode } = useSession();
  const { restoreSession, returnToSignIn } = useSessionController();
  const { runAction, isRunning } = useAction(restoreSession);
  return (
    <>
      <AppBar isTopLevel title="Soleira" />
      <ScrollContent>
        <EmptyState
          icon={ICON_BY_ERROR_CODE[errorCode]}
          title={t(`auth.storageError.${errorCode}.title`)}
          message={t(`auth.storageError.${errorCode}.message`)}
        />
        {errorCode !== 'deletion_incomplete' && (
          <Notice tone="warning" message={t('auth.storageError.doNotUninstall')} />
        )}
      </ScrollContent>
      <BottomBar>
        <Button variant="outlined" label={t('auth.backToSignIn')} onPress={returnToSignIn} />
        <Button label={t('common.actions.tryAgain')} isLoading={isRunning} onPress={runAction} />
      </BottomBar>
    </>
  );
}
