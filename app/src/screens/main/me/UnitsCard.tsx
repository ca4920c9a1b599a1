import {units, type Unit} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Chip, Choice, Labelled, Row, useField} from '../../../components';
import type {SettingsForm} from './settingsForm';

/** The form holds one list, whose first unit is the default. */
export function UnitsCard({form}: {form: SettingsForm}) {
  const {t} = useTranslation();
  const {onChange, error} = useField({form, name: 'units'});
  const offered = useWatch({control: form.control, name: 'units'});
  const without = (unit: Unit) => offered.filter(other => other !== unit);
  return (
    <Card title={t('me.settings.names.units')}>
      <Labelled
        label={t('me.settings.unitsOffered')}
        error={error && t('me.settings.noUnit')}>
        <Row>
          {units.map(unit => {
            const on = offered.includes(unit);
            return (
              <Chip
                key={unit}
                role="checkbox"
                label={t(`units.${unit}`)}
                icon={on ? 'check' : undefined}
                selected={on}
                onPress={() =>
                  onChange(on ? without(unit) : [...offered, unit])
                }
              />
            );
          })}
        </Row>
      </Labelled>
      {offered.length > 1 && (
        <Labelled label={t('me.settings.defaultUnit')}>
          <Choice
            label={t('me.settings.defaultUnit')}
            options={units
              .filter(unit => offered.includes(unit))
              .map(value => ({value, label: t(`units.${value}`)}))}
            value={offered[0]}
            onChange={unit => onChange([unit, ...without(unit)])}
          />
        </Labelled>
      )}
    </Card>
  );
}
