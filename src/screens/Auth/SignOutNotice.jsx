import { Notice } from '@components/molecules/Notice';
import { useTranslation } from '@hooks/useTranslation';

/** Explains a session that the user did not end, and what became of the unsynced work. */
export function SignOutNotice({ notice: { reason, unsyncedCount, email } }) {
  const { t } = useTranslation();
  const title = t(`auth.notice.${reason}`);
  const count = unsyncedCount;
  if (reason === 'deleted') {
    return <Notice tone="error" title={title} message={t('auth.notice.lostWork', { count })} />;
  }
  return (
    <Notice tone="warning" title={title} message={t('auth.notice.keptWork', { count, email })} />
  );
}
