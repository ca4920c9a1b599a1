import {
  formatCents,
  toDecimal,
  type Activity,
  type Role,
  type StallSettings,
} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {keysOf} from '../../../utils';

type Detail<Kind> = Extract<Activity, {kind: Kind}>['detail'];

function rolesLine(t: TFunction, {before, after}: Detail<'roles'>): string {
  const named = (roles: Role[]) =>
    roles.map(role => t(`roles.${role}`)).join(t('staff.activity.comma'));
  const names = {before: named(before), after: named(after)};
  if (before.length === 0) {
    return t('staff.activity.invitedAs', names);
  }
  return t(
    after.length === 0
      ? 'staff.activity.removedFrom'
      : 'staff.activity.changed',
    names,
  );
}

function settingText(
  t: TFunction,
  settings: StallSettings,
  key: keyof StallSettings,
): string {
  const {commissionBps = 0, roundOffCents = 0, units = []} = settings;
  switch (key) {
    case 'commissionBps':
      return `${toDecimal(commissionBps, 2)}%`;
    case 'roundOffCents':
      return formatCents(roundOffCents);
    case 'staffAddContacts':
      return t(settings[key] ? 'staff.staffToo' : 'staff.onlyOwners');
    case 'units':
      return units
        .map(unit => t(`units.${unit}`))
        .join(t('staff.activity.comma'));
    default:
      return settings[key] || '–';
  }
}

/** What happened, a line at a time. */
export function activityLines(
  t: TFunction,
  date: (day: string) => string,
  {kind, detail, day}: Activity,
): string[] {
  if (kind === 'roles') {
    return [detail.email, rolesLine(t, detail)];
  }
  if (kind === 'settings') {
    return keysOf(detail.after).map(key =>
      t('staff.activity.setting', {
        name: t(`me.settings.names.${key}`),
        before: settingText(t, detail.before, key),
        after: settingText(t, detail.after, key),
      }),
    );
  }
  const {number, reason} = detail;
  const noun = t(`recordKinds.${detail.recordKind}`);
  const record = number
    ? t('staff.activity.numbered', {record: noun, number})
    : noun;
  const dated =
    kind === 'backdated' ||
    (detail.day !== day && detail.recordKind !== 'opening');
  // These two are named after their record already.
  const isPlain = kind === 'write_off' || kind === 'commission';
  return [
    dated
      ? t('staff.activity.dated', {record, day: date(detail.day)})
      : !isPlain && record,
    reason && `“${reason}”`,
  ].filter((line): line is string => Boolean(line));
}
