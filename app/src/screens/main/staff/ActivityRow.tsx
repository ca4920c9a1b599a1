import type {Activity, ActivityKind} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Badge, ListRow, Text, type IconName} from '../../../components';
import {useOpenRecord} from '../../../navigation';
import {useDates} from '../../../utils';
import {activityLines} from './activityText';

const icons: Record<ActivityKind, IconName> = {
  void: 'cancel',
  discount: 'tag-outline',
  write_off: 'eraser',
  count_difference: 'scale-unbalanced',
  backdated: 'calendar-arrow-left',
  commission: 'percent-outline',
  roles: 'account-key-outline',
  settings: 'cog-outline',
};

function Figure({kind, cents}: {kind: ActivityKind; cents: number}) {
  const {t} = useTranslation();
  if (kind !== 'count_difference') {
    return <Amount cents={cents} signed={kind === 'commission'} />;
  }
  const tone = cents < 0 ? 'error' : 'warning';
  return (
    <>
      <Amount signed cents={cents} tone={tone} />
      <Badge
        tone={tone}
        label={t(`staff.activity.${cents < 0 ? 'short' : 'over'}`)}
      />
    </>
  );
}

export function ActivityRow({
  entry,
  author = entry.displayName,
}: {
  entry: Activity;
  author?: string;
}) {
  const {t} = useTranslation();
  const dates = useDates();
  const openRecord = useOpenRecord();
  const ofRecord = 'recordId' in entry && {
    right: entry.detail.cents !== 0 && (
      <Figure kind={entry.kind} cents={entry.detail.cents} />
    ),
    onPress: () =>
      openRecord({recordKind: entry.detail.recordKind, id: entry.recordId}),
  };
  return (
    <ListRow
      icon={icons[entry.kind]}
      title={t(`staff.activity.kinds.${entry.kind}`)}
      {...ofRecord}>
      {activityLines(t, dates.date, entry).map(line => (
        <Text key={line} size="small">
          {line}
        </Text>
      ))}
      <Text size="small" tone="muted">
        {author} · {dates.moment(entry.at)}
      </Text>
    </ListRow>
  );
}
