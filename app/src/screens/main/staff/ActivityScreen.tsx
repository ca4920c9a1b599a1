import {activityKinds, type ActivityKind} from '@steelyard/ledger';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chips,
  Empty,
  FilterBar,
  List,
  PickerChip,
  RangeFilter,
  Screen,
} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {usePages, usePeople} from '../../../store/hooks';
import type {DayRange} from '../../../utils';
import {ActivityRow} from './ActivityRow';
import {distinctNames} from './members';
import {useMembers} from './useMembers';

interface PersonFilterProps {
  names: ReadonlyMap<string | null, string>;
  value?: string;
  onChange: (userId?: string) => void;
}

function PersonFilter({names, value, onChange}: PersonFilterProps) {
  const {t} = useTranslation();
  const people = usePeople();
  const items = useMemo(
    () =>
      people.map(person => ({
        ...person,
        name: names.get(person.id) ?? person.displayName,
      })),
    [people, names],
  );
  return (
    <PickerChip
      title={t('staff.activity.person')}
      icon="account-outline"
      noneLabel={t('staff.activity.everyone')}
      describe={({active}) => ({
        value: active ? undefined : t('staff.removed'),
      })}
      {...{items, value, onChange}}
    />
  );
}

export default function ActivityScreen({
  route,
  navigation,
}: RouteProps<'Activity'>) {
  const {t} = useTranslation();
  const userId = route.params?.userId;
  const setUserId = (id?: string) => navigation.setParams({userId: id});
  const [range, setRange] = useState<DayRange>({});
  const [kind, setKind] = useState<ActivityKind>();
  const activity = usePages('listActivity', {query: {...range, userId, kind}});
  const members = useMembers().items;
  const names = useMemo(() => distinctNames(members), [members]);
  const showAll = () => {
    setUserId(undefined);
    setRange({});
    setKind(undefined);
  };
  return (
    <Screen
      title={t('staff.activity.title')}
      scroll={false}
      top={
        <>
          <FilterBar>
            <RangeFilter allowAll value={range} onChange={setRange} />
            <PersonFilter names={names} value={userId} onChange={setUserId} />
          </FilterBar>
          <FilterBar>
            <Chips
              label={t('staff.activity.kind')}
              options={[
                {value: undefined, label: t('common.all')},
                ...activityKinds.map(value => ({
                  value,
                  label: t(`staff.activity.kinds.${value}`),
                })),
              ]}
              value={kind}
              onChange={setKind}
            />
          </FilterBar>
        </>
      }>
      <List
        items={activity.items}
        paging={activity}
        keyOf={entry => entry.id}
        renderItem={entry => (
          <ActivityRow entry={entry} author={names.get(entry.userId)} />
        )}
        empty={
          <Empty
            icon="shield-check-outline"
            title={t('staff.activity.none')}
            message={t('staff.activity.hint')}
            action={
              Boolean(userId ?? kind ?? range.from) && {
                label: t('staff.activity.showAll'),
                onPress: showAll,
              }
            }
          />
        }
      />
    </Screen>
  );
}
