import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components';

/** A slip of the thumb must not open the whole books to someone. */
export function useConfirmOwner(): (name: string) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return name =>
    confirm({
      title: t('staff.makeOwnerTitle', {name}),
      message: t('staff.makeOwnerMessage'),
      confirmLabel: t('staff.makeOwner'),
    });
}
