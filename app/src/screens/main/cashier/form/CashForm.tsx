import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  ErrorNotice,
  FormScreen,
  MomentField,
  TextField,
  useToast,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {ClosedDayNotice} from '../../sync';
import {categoriesOf} from '../entries';
import {AccountField} from './AccountField';
import {AmountFields} from './AmountFields';
import {Outcome, Shares} from './Outcome';
import {PartyFields} from './PartyFields';
import {TicketsField} from './TicketsField';
import {accountFieldOf, type FormKind, type FormParams} from './start';
import {useCashForm} from './useCashForm';

export function CashForm({
  kind,
  params = {},
}: {
  kind: FormKind;
  params?: FormParams;
}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const toast = useToast();
  const draft = useCashForm(kind, params);
  const {form, category, contact} = draft;
  return (
    <FormScreen
      title={t(`cashier.new.${kind}`)}
      form={form}
      footer={<Outcome draft={draft} />}
      onSave={async request => {
        await draft.save(request);
        toast(
          t(`cashier.saved.${kind}`, {
            amount: formatCents(request.amountCents),
          }),
        );
        navigation.goBack();
      }}>
      <ErrorNotice error={draft.refusal} />
      <ClosedDayNotice />
      <ChoiceField
        form={form}
        name="category"
        label={t('cashier.category')}
        labelHidden
        options={categoriesOf(kind).map(value => ({
          value,
          label: t(`cashier.short.${value}`),
        }))}
        onPick={draft.switchTo}
      />
      <Card>
        <PartyFields draft={draft} />
        {category === 'ticket' && (
          <TicketsField key={contact?.id} draft={draft} />
        )}
        <AmountFields draft={draft} />
        <AccountField
          form={form}
          name={accountFieldOf[kind]}
          label={t(`cashier.account.${kind}`)}
        />
      </Card>
      {category === 'total_debt' && contact && (
        <Shares draft={draft} customer={contact} />
      )}
      <Card>
        <TextField form={form} name="note" label={t('common.note')} />
      </Card>
      <MomentField form={form} name="occurredAt" />
    </FormScreen>
  );
}
