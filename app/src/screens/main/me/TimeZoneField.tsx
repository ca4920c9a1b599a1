import {isTimeZone, wallClock} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../../components';
import {useNow} from '../../../store/hooks';
import type {SettingsForm} from './settingsForm';

/** Offers this device's zone and those of large cities, each with its time now. Any other can be typed. */
export function TimeZoneField({form}: {form: SettingsForm}) {
  const {t} = useTranslation();
  const now = useNow();
  const chosen = useWatch({control: form.control, name: 'timeZone'});
  const zones = useMemo(() => {
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    const cities = new Map(
      Object.entries(t('timeZones', {returnObjects: true})),
    );
    return [...new Set([chosen, timeZone, ...cities.keys()])].map(id => ({
      id,
      name: cities.has(id) ? `${cities.get(id)} (${id})` : id,
    }));
  }, [t, chosen]);
  const takeTyped = (typed: string) =>
    form.setValue('timeZone', typed || chosen, {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <PickerField
      form={form}
      name="timeZone"
      label={t('me.settings.names.timeZone')}
      items={zones}
      describe={({id}) => ({
        value: isTimeZone(id) ? wallClock(now(), id).time : undefined,
      })}
      add={{label: t('me.settings.otherZone'), onPress: takeTyped}}
    />
  );
}
