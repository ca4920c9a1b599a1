import {useEffect, useState} from 'react';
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
  Picker,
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
import {startAfresh, type CountForm} from './useClosing';

function CashierChip({id, onPick}: {id: string; onPick: (id: string) => void}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const people = usePeople().map(person => ({
    ...person,
    name: person.displayName,
  }));
  const name = people.find(person => person.id === id)?.name;
  return (
    <>
      <Chip
        icon="account-outline"
        label={t('cashier.settlement.cashier', {name})}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker
          title={t('roles.cashier')}
          items={people}
          onPick={person => onPick(person?.id ?? id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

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

  const filters = (
    <FilterBar>
      <DayPicker
        value={day}
        max={today}
        onChange={picked =>
          picked !== day &&
          startAfresh(form, {day: picked === today ? null : picked, cashierId})
        }
      />
      {can('books.oversee') && (
        <CashierChip
          id={cashierId}
          onPick={id => form.setValue('cashierId', id)}
        />
      )}
      <Chip
        icon="history"
        label={t('cashier.settlement.past')}
        onPress={() => navigation.navigate('Settlements')}
      />
    </FilterBar>
  );
  return (
    <Screen scroll={false} top={filters}>
      {data ? (
        <Counting key={formId} form={form} preview={data} refresh={refresh}>
          <QueueNotices />
        </Counting>
      ) : (
        <Screen>
          <QueueNotices />
          {error ? <Failed error={error} onRetry={refresh} /> : <Loading />}
        </Screen>
      )}
    </Screen>
  );
}
