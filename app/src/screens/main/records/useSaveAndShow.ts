import type {RecordKind, RequestInput} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components';
import {recordPages, useNav} from '../../../navigation';
import {useSave, type QueuedKind} from '../../../store/hooks';

/** Saves a record and puts its page in the form's place. A correction returns to where it began. */
export function useSaveAndShow(correctId: string | undefined) {
  const {t} = useTranslation();
  const navigation = useNav();
  const toast = useToast();
  const {save} = useSave();
  return async <Kind extends QueuedKind & RecordKind>(
    kind: Kind,
    request: RequestInput<Kind>,
  ) => {
    await save(kind, request);
    toast(t('common.saved'));
    if (correctId) {
      navigation.goBack();
    } else {
      navigation.replace(recordPages[kind as RecordKind], {id: request.id});
    }
  };
}
