import {contactKinds, contactRequest, type Contact} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  FormScreen,
  NoPermission,
  Screen,
  useEntryForm,
  useToast,
} from '../../../components';
import type {RouteParams, RouteProps} from '../../../navigation';
import {useCall, useCan, useRefused, useSave} from '../../../store/hooks';
import {useOpeningOffer} from '../records/useOpeningOffer';
import {AddMany} from './AddMany';
import {ContactFields} from './ContactFields';
import {kindOf} from './kindOf';
import {useCanAddContact} from './rights';
import {WithContact} from './WithContact';

const Forbidden = ({title}: {title: string}) => (
  <Screen title={title}>
    <NoPermission />
  </Screen>
);

function NewContact({
  correctId,
  name = '',
  ...params
}: RouteParams['ContactForm']) {
  const {t} = useTranslation();
  const {save} = useSave();
  const toast = useToast();
  const opening = useOpeningOffer('contactId');
  const kinds = contactKinds.filter(useCanAddContact());
  const refused = useRefused('contact', correctId);
  const form = useEntryForm(
    contactRequest,
    refused?.request ?? {kind: kindOf(params.kind), name},
  );
  const kind = useWatch({control: form.control, name: 'kind'});
  const title = t(`contacts.add.${kind}`);
  if (!kinds.includes(kind)) {
    return <Forbidden title={title} />;
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={async request => {
        await save('contact', request);
        toast(t('contacts.wasAdded', {name: request.name}));
        opening.leave(request.id);
      }}>
      <Card>
        {kinds.length > 1 && (
          <ChoiceField
            form={form}
            name="kind"
            label={t('contacts.kind')}
            options={kinds.map(value => ({
              value,
              label: t(`contactKinds.${value}`),
            }))}
          />
        )}
        <ContactFields form={form} />
      </Card>
      {opening.row}
      {!correctId && <AddMany kind={kind} by="replace" />}
    </FormScreen>
  );
}

const details = ['name', 'phone', 'note'] as const;

function EditContact({contact}: {contact: Contact}) {
  const {t} = useTranslation();
  const can = useCan();
  const call = useCall();
  const {id} = contact;
  const opening = useOpeningOffer('contactId', id);
  const form = useEntryForm(contactRequest, contact);
  if (!can('contacts.manage')) {
    return <Forbidden title={t('contacts.edit')} />;
  }
  return (
    <FormScreen
      title={t('contacts.edit')}
      form={form}
      onSave={async values => {
        // Only what was changed here, so that another device's change stays.
        const changes = details
          .filter(field => form.getFieldState(field).isDirty)
          .map(field => [field, values[field] || null]);
        if (changes.length > 0) {
          await call('updateContact', {
            params: {id},
            body: Object.fromEntries(changes),
          });
        }
        opening.leave(id);
      }}>
      <Card>
        <ContactFields form={form} />
      </Card>
      {opening.row}
    </FormScreen>
  );
}

export default function ContactFormScreen({
  route: {params},
}: RouteProps<'ContactForm'>) {
  return params?.id ? (
    <WithContact id={params.id}>
      {contact => <EditContact contact={contact} />}
    </WithContact>
  ) : (
    <NewContact {...params} />
  );
}
