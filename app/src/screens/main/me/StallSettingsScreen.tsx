import {field} from '@steelyard/ledger';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  FormScreen,
  MoneyField,
  TextField,
  useEntryForm,
  useToast,
} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {
  newId,
  useCall,
  useSave,
  useStall,
  useTruckloads,
} from '../../../store/hooks';
import {CommissionOffer} from './CommissionOffer';
import {
  changedSettings,
  isOpenAtAnotherRate,
  settingsSchema,
} from './settingsForm';
import {TradingDayCard} from './TradingDayCard';
import {UnitsCard} from './UnitsCard';

export default function StallSettingsScreen({
  navigation,
}: RouteProps<'StallSettings'>) {
  const {t} = useTranslation();
  const call = useCall();
  const toast = useToast();
  const {save} = useSave();
  const [before] = useState(useStall());
  const form = useEntryForm(settingsSchema, before);

  const typed = useWatch({control: form.control, name: 'commissionBps'});
  const {data: commissionBps = before.commissionBps} =
    field.bps.safeParse(typed);
  const offered = useTruckloads().filter(
    truckload =>
      commissionBps !== before.commissionBps &&
      isOpenAtAnotherRate(truckload, commissionBps),
  );
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  return (
    <FormScreen
      title={t('me.settings.title')}
      form={form}
      onSave={async settings => {
        await call('updateStall', {body: changedSettings(before, settings)});
        for (const {id: truckloadId} of offered) {
          if (chosenIds.includes(truckloadId)) {
            await save('commissionChange', {
              id: newId(),
              truckloadId,
              commissionBps,
            });
          }
        }
        toast(t('common.saved'));
        navigation.goBack();
      }}>
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('me.settings.names.name')}
        />
        <TextField
          form={form}
          name="city"
          label={t('me.settings.names.city')}
        />
      </Card>
      <Card title={t('terms.consignment')}>
        <MoneyField
          form={form}
          name="commissionBps"
          label={t('me.settings.names.commissionBps')}
          hint={t('me.settings.commissionHint')}
          suffix="%"
          whenEmpty={0}
        />
        {offered.length > 0 && (
          <CommissionOffer
            {...{commissionBps, chosenIds}}
            truckloads={offered}
            onChange={setChosenIds}
          />
        )}
      </Card>
      <UnitsCard form={form} />
      <TradingDayCard form={form} />
      <Card title={t('me.settings.staff')}>
        <MoneyField
          form={form}
          name="roundOffCents"
          label={t('me.settings.names.roundOffCents')}
          hint={t('me.settings.roundOffHint')}
          whenEmpty={0}
        />
        <ChoiceField
          form={form}
          name="staffAddContacts"
          label={t('staff.mayAddContacts')}
          options={[
            {value: false, label: t('staff.onlyOwners')},
            {value: true, label: t('staff.staffToo')},
          ]}
        />
      </Card>
    </FormScreen>
  );
}
