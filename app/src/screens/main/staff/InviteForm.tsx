import {memberRequest, type Member} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  Card,
  ChoiceField,
  FormScreen,
  TextField,
  useEntryForm,
  useToast,
} from '../../../components';
import {useNav} from '../../../navigation';
import {useCall, useStall} from '../../../store/hooks';
import {RolesField} from './RolesField';
import {useConfirmOwner} from './useConfirmOwner';
import {useMembers} from './useMembers';

const schema = memberRequest.extend({staffAddContacts: z.boolean()});

/** `former` is someone who was removed, and is being invited back. */
export function InviteForm({former}: {former?: Member}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const call = useCall();
  const toast = useToast();
  const confirmOwner = useConfirmOwner();
  const stall = useStall();
  const isFirst = useMembers().items.length === 1;
  const form = useEntryForm(schema, {
    inviteEmail: former?.inviteEmail ?? '',
    roles: former?.roles ?? [],
    staffAddContacts: stall.staffAddContacts,
  });

  const invite = async ({
    staffAddContacts,
    ...body
  }: z.output<typeof schema>) => {
    const email = body.inviteEmail;
    if (body.roles.includes('owner') && !(await confirmOwner(email))) {
      return;
    }
    if (isFirst && staffAddContacts !== stall.staffAddContacts) {
      await call('updateStall', {body: {staffAddContacts}});
    }
    const {mailed} = await call('createMember', {body});
    toast(t(mailed ? 'staff.mailed' : 'staff.notMailed', {email}));
    navigation.goBack();
  };

  return (
    <FormScreen
      title={t('staff.invite')}
      form={form}
      saveLabel={t('staff.sendInvite')}
      onSave={invite}>
      <Card>
        <TextField
          form={form}
          name="inviteEmail"
          label={t('staff.email')}
          hint={t('staff.emailHint')}
          icon="email-outline"
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!former}
        />
      </Card>
      <Card>
        <RolesField form={form} name="roles" />
      </Card>
      {isFirst && (
        <Card>
          <ChoiceField
            form={form}
            name="staffAddContacts"
            label={t('staff.mayAddContacts')}
            hint={t('staff.mayAddContactsHint')}
            options={[
              {value: false, label: t('staff.onlyOwners')},
              {value: true, label: t('staff.staffToo')},
            ]}
          />
        </Card>
      )}
    </FormScreen>
  );
}
