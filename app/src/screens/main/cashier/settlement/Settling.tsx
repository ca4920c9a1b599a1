import {useEffect, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Chip,
  DayPicker,
  Failed,
  FilterBar,
  Loading,
  Notice,
  PickerChip,
  Screen,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {
  useCan,
  usePeople,
  useRead,
  useSyncState,
  useToday,
  useUser,
} from '../../../../store/hooks';
import {Counting} from './Counting';
import type {CountForm} from './useClosing';

function QueueNotices() {
  const {t} = useTranslation();
  const navigation = useNav();
  const {online, pending, refused} = useSyncState();
  const count = pending + refused;
  return (
    <>
      {!online && (
        <Notice tone="warning" message={t('cashier.settlement.offline')} />
      )}
      {count > 0 && (
        <Notice
          tone="warning"
          message={t('cashier.settlement.sending', {count})}>
          <Button
            kind="outline"
            label={t('sync.title')}
            onPress={() => navigation.navigate('PendingSync')}
          />
        </Notice>
      )}
    </>
  );
}

/** The Settlement segment. The tab holds its form, so a count outlasts a look through the day's entries. */
export function Settling({form}: {form: CountForm}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const can = useCan();
  const today = useToday();
  const user = useUser();
  const people = usePeople();
  const others = useMemo(
    () =>
      people
        .filter(({id}) => id !== user.id)
        .map(({id, displayName}) => ({id, name: displayName})),
    [people, user.id],
  );
  const {sendNow} = useSyncState();
  const [formId, chosenDay, chosenId] = useWatch({
    control: form.control,
    name: ['id', 'day', 'cashierId'],
  });
  const day = chosenDay ?? today;
  const cashierId = chosenId ?? user.id;
  const {data, error, refresh} = useRead('previewSettlement', {
    query: {day, cashierId},
  });

  useEffect(() => {
    // What stays unsent is named on the screen, and the close tries again.
    sendNow().catch(() => {});
  }, [sendNow]);

  const pickDay = (picked: string) => {
    if (picked !== day) {
      form.setValue('day', picked);
      form.setValue('seen', {});
    }
  };
  const filters = (
    <FilterBar>
      <DayPicker value={day} max={today} onChange={pickDay} />
      {can('books.oversee') && (
        <PickerChip
          title={t('roles.cashier')}
          icon="account-outline"
          noneLabel={t('cashier.settlement.myself')}
          items={others}
          value={chosenId ?? undefined}
          onChange={id => form.setValue('cashierId', id ?? null)}
        />
      )}
      <Chip
        icon="history"
        label={t('cashier.settlement.history')}
        onPress={() => navigation.navigate('Settlements')}
      />
    </FilterBar>
  );
  return (
    <Screen wide scroll={false} top={filters}>
      {data ? (
        <Counting key={formId} form={form} preview={data} refresh={refresh}>
          <QueueNotices />
        </Counting>
      ) : (
        <Screen wide>
          <QueueNotices />
          {error ? <Failed error={error} onRetry={refresh} /> : <Loading />}
        </Screen>
      )}
    </Screen>
  );
}
