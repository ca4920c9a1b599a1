import {useTranslation} from 'react-i18next';
import {useConfirm, useToast} from '../../components';
import {useSession, useSessionActions} from '../../store/hooks';
import {useErrorText} from '../../utils';

/** Asks first, and says what is still unsent. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const {waitingCount} = useSession();
  const {signOut} = useSessionActions();
  return async () => {
    const sure = await confirm({
      title: t('signOut.title'),
      message:
        waitingCount > 0
          ? t('signOut.waiting', {count: waitingCount})
          : undefined,
      confirmLabel: t('signOut.action'),
      danger: true,
    });
    if (sure) {
      await signOut().catch(error => toast(errorText(error)));
    }
  };
}
