import {useTranslation} from 'react-i18next';
import {Card, digitsAndSigns, TextField} from '../../../components';
import type {SettingsForm} from './settingsForm';
import {TimeZoneField} from './TimeZoneField';

export function TradingDayCard({form}: {form: SettingsForm}) {
  const {t} = useTranslation();
  return (
    <Card title={t('me.settings.tradingDay')}>
      <TextField
        form={form}
        name="dayStartsAt"
        label={t('me.settings.names.dayStartsAt')}
        hint={t('me.settings.dayStartsHint')}
        keyboardType={digitsAndSigns}
        selectTextOnFocus
      />
      <TimeZoneField form={form} />
    </Card>
  );
}
