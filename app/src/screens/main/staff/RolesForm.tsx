import {memberRequest, type Member, type Role} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  FormScreen,
  Group,
  ListRow,
  Notice,
  useConfirm,
  useEntryForm,
} from '../../../components';
import {useNav} from '../../../navigation';
import {useCall, useStall, useUser} from '../../../store/hooks';
import {useTask} from '../../../utils';
import {nameOf} from './members';
import {RolesField} from './RolesField';
import {useConfirmOwner} from './useConfirmOwner';

const schema = memberRequest.pick({roles: true});

export function RolesForm({member}: {member: Member}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const call = useCall();
  const confirm = useConfirm();
  const confirmOwner = useConfirmOwner();
  const {id, userId, inviteEmail: email} = member;
  const isMe = useUser().id === userId;
  const isCreator = useStall().ownerId === userId;
  const joined = userId !== null;
  const name = nameOf(member);
  const form = useEntryForm(schema, {roles: member.roles});

  const isMeant = async (roles: Role[]) => {
    if (!member.roles.includes('owner')) {
      return !roles.includes('owner') || confirmOwner(name);
    }
    return (
      !isMe ||
      roles.includes('owner') ||
      confirm({
        title: t('staff.stepDownTitle'),
        message: t('staff.stepDownMessage'),
        confirmLabel: t('staff.stepDown'),
        danger: true,
      })
    );
  };

  const save = async (body: {roles: Role[]}) => {
    if (await isMeant(body.roles)) {
      await call('updateMember', {params: {id}, body});
      navigation.goBack();
    }
  };

  const removeLabel = t(joined ? 'staff.remove' : 'staff.withdraw');
  const remove = useTask(async () => {
    const sure = await confirm({
      title: t(joined ? 'staff.removeTitle' : 'staff.withdrawTitle', {name}),
      message: joined ? t('staff.removeMessage') : undefined,
      confirmLabel: removeLabel,
      danger: true,
    });
    if (sure) {
      await call('updateMember', {params: {id}, body: {status: 'removed'}});
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      title={name}
      form={form}
      askToDiscard={!remove.busy}
      onSave={save}>
      {joined ? (
        <Group>
          <ListRow icon="account-outline" title={name} subtitle={email} />
          <ListRow
            icon="history"
            title={t('staff.activity.title')}
            chevron
            onPress={() => navigation.navigate('Activity', {userId})}
          />
        </Group>
      ) : (
        <Notice
          tone={member.mailed ? 'accent' : 'warning'}
          message={t(member.mailed ? 'staff.notJoined' : 'staff.notMailed', {
            email,
          })}
        />
      )}
      <Card>
        <RolesField form={form} name="roles" isCreator={isCreator} />
      </Card>
      <ErrorNotice error={remove.error} />
      {!isCreator && (
        <Button
          danger
          kind="outline"
          label={removeLabel}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </FormScreen>
  );
}
