import {sum} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Group, ListRow} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';
import {useLookup, useWaitingApprovals} from '../../../store/hooks';
import {syncLooks} from './SyncMark';

/** On an Owner's Home, while records wait for them. */
export function ApprovalsCard() {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const people = useLookup('people');
  const approvals = useWaitingApprovals();
  if (approvals.length === 0 || !canOpen('Approvals')) {
    return null;
  }
  const count = sum(approvals.map(({requests}) => requests.length));
  const names = approvals.map(
    ({createdBy}) => people.get(createdBy)?.displayName,
  );
  return (
    <Group>
      <ListRow
        {...syncLooks.approval}
        title={t('sync.approvals.waiting', {count})}
        subtitle={[...new Set(names)].join(' · ')}
        chevron
        onPress={() => navigation.navigate('Approvals')}
      />
    </Group>
  );
}
