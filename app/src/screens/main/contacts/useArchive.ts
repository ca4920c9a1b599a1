import type {Contact} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {useToast, type IconAction} from '../../../components';
import {useCall} from '../../../store/hooks';
import {useErrorText} from '../../../utils';

/** Archives a contact or product, with undo, or restores one that is archived. */
export function useArchive(
  {id, name, archived: isArchived}: Pick<Contact, 'id' | 'name' | 'archived'>,
  update: 'updateContact' | 'updateProduct' = 'updateContact',
): IconAction {
  const {t} = useTranslation();
  const call = useCall();
  const toast = useToast();
  const errorText = useErrorText();

  async function set(archived: boolean) {
    try {
      await call(update, {params: {id}, body: {archived}});
      if (archived) {
        toast(t('contacts.wasArchived', {name}), {undo: () => set(false)});
      } else {
        toast(t('contacts.wasRestored', {name}));
      }
    } catch (error) {
      toast(t('common.notSaved', {reason: errorText(error)}));
    }
  }

  return {
    icon: isArchived
      ? 'archive-arrow-up-outline'
      : 'archive-arrow-down-outline',
    label: t(isArchived ? 'common.restore' : 'common.archive'),
    onPress: () => set(!isArchived),
  };
}
