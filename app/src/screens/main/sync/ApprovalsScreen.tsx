import type {Command, StallRows} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Empty,
  ErrorNotice,
  List,
  ListRow,
  Notice,
  Screen,
} from '../../../components';
import {useApprovalPreviews} from '../../../store/hooks';
import {ApprovalHead} from './ApprovalHead';
import {SummaryRow} from './SummaryRow';
import {useApprove} from './useApprove';
import {useSummary} from './useSummary';

function AskedRow({command, rows}: {command: Command; rows: StallRows}) {
  return <SummaryRow summary={useSummary(command, rows)} />;
}

export default function ApprovalsScreen() {
  const {t} = useTranslation();
  const approvals = useApprovalPreviews();
  const approveAll = useApprove(approvals.map(({id}) => id));
  // One flat list, since a single approval may hold a whole morning's records.
  const lines = approvals.flatMap(approval =>
    [null, ...approval.requests].map((request, index) => ({
      key: `${approval.id} ${index}`,
      approval,
      request,
    })),
  );

  const renderLine = ({approval, request}: (typeof lines)[number]) => {
    if (!request) {
      return <ApprovalHead approval={approval} />;
    }
    return request.command ? (
      <AskedRow command={request.command} rows={approval.rows} />
    ) : (
      <ListRow title={t('sync.approvals.unreadable')} subtitle={request.path} />
    );
  };

  return (
    <Screen
      title={t('sync.approvals.title')}
      scroll={false}
      footer={
        approvals.length > 1 && (
          <>
            <ErrorNotice error={approveAll.error} />
            <Button
              label={t('sync.approvals.approveAll')}
              busy={approveAll.busy}
              onPress={approveAll.run}
            />
          </>
        )
      }>
      <List
        items={lines}
        keyOf={line => line.key}
        renderItem={renderLine}
        header={
          lines.length > 0 && <Notice message={t('sync.approvals.why')} />
        }
        empty={
          <Empty
            icon="check-circle-outline"
            title={t('sync.approvals.none')}
            message={t('sync.approvals.noneHint')}
          />
        }
      />
    </Screen>
  );
}
