import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Card, digitsAndSigns, TextField} from '../../../components';
import type {SettingsForm} from './settingsForm';

export function TradingDayCard({form}: {form: SettingsForm}) {
  const {t} = useTranslation();
  const typed = useWatch({control: form.control, name: 'timeZone'});
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  return (
    <Card title={t('me.settings.tradingDay')}>
      <TextField
        form={form}
        name="dayStartsAt"
        label={t('staff.activity.settings.dayStartsAt')}
        hint={t('me.settings.dayStartsHint')}
        keyboardType={digitsAndSigns}
        selectTextOnFocus
      />
      <TextField
        form={form}
        name="timeZone"
        label={t('staff.activity.settings.timeZone')}
        hint={t('me.settings.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {typed !== timeZone && (
        <Button
          kind="outline"
          label={t('me.settings.useDeviceZone', {timeZone})}
          onPress={() =>
            form.setValue('timeZone', timeZone, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </Card>
  );
}
