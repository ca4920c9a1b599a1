import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components';
import {useCall} from '../../../store/hooks';
import {useTask} from '../../../utils';

/** Approving lifts the checks on dates only, so the ledger may still refuse a record. */
export function useApprove(approvalIds: readonly string[]) {
  const {t} = useTranslation();
  const call = useCall();
  const toast = useToast();
  return useTask(async () => {
    let count = 0;
    for (const id of approvalIds) {
      const {items} = await call('approve', {params: {id}});
      count += items.filter(({status}) => status >= 300).length;
    }
    toast(
      count > 0
        ? t('sync.approvals.partlyApproved', {count})
        : t('sync.approvals.approved'),
    );
  });
}
