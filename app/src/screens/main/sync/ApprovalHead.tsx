import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  ErrorNotice,
  ListRow,
  Row,
  useConfirm,
  useToast,
} from '../../../components';
import {useCall, usePerson, type ApprovalPreview} from '../../../store/hooks';
import {space} from '../../../theme';
import {useDates, useTask} from '../../../utils';
import {useApprove} from './useApprove';

/** Who asks for what, and the Owner's two answers. */
export function ApprovalHead({approval}: {approval: ApprovalPreview}) {
  const {t} = useTranslation();
  const call = useCall();
  const confirm = useConfirm();
  const toast = useToast();
  const name = usePerson(approval.createdBy)?.displayName ?? '';
  const approve = useApprove([approval.id]);

  const decline = useTask(async () => {
    const sure = await confirm({
      title: t('sync.approvals.declineTitle'),
      message: t('sync.approvals.declineMessage', {name}),
      confirmLabel: t('sync.approvals.decline'),
      danger: true,
    });
    if (sure) {
      await call('decline', {params: {id: approval.id}});
      toast(t('sync.approvals.declined'));
    }
  });

  return (
    <ListRow
      tone="warning"
      title={t('sync.approvals.asks', {name, count: approval.requests.length})}
      subtitle={useDates().moment(approval.createdAt)}>
      <ErrorNotice error={approve.error ?? decline.error} />
      <Row style={styles.answers}>
        <Button
          grow
          danger
          kind="outline"
          label={t('sync.approvals.decline')}
          disabled={approve.busy}
          onPress={decline.run}
        />
        <Button
          grow
          label={t('sync.approvals.approve')}
          busy={approve.busy}
          onPress={approve.run}
        />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({answers: {marginTop: space.sm}});
