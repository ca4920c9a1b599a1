import type {Role} from '@steelyard/ledger';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Labelled, ToggleRow, useField, type Bound} from '../../../components';
import {rolesInOrder} from './members';

export function RolesField<Values extends FieldValues, Checked>({
  isCreator,
  ...bound
}: Bound<Values, Checked> & {isCreator?: boolean}) {
  const {t} = useTranslation();
  const {value, onChange, error} = useField(bound);
  const held: Role[] = value;
  const toggle = (role: Role, on: boolean) =>
    onChange(
      rolesInOrder.filter(each => (each === role ? on : held.includes(each))),
    );
  return (
    <Labelled
      label={t('staff.roles')}
      hint={t(isCreator ? 'reasons.creator_stays_owner' : 'staff.rolesHint')}
      error={error}>
      <View role="group" aria-label={t('staff.roles')}>
        {rolesInOrder.map(role => (
          <ToggleRow
            key={role}
            flush
            kind="checkbox"
            title={t(`roles.${role}`)}
            subtitle={t(`staff.roleHints.${role}`)}
            value={held.includes(role)}
            disabled={isCreator && role === 'owner'}
            onChange={on => toggle(role, on)}
          />
        ))}
      </View>
    </Labelled>
  );
}
