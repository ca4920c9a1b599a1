import {lotKey} from '@steelyard/ledger';
import {memo, useEffect, useReducer, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  ErrorNotice,
  MomentDialog,
  Notice,
  Screen,
  Text,
  type Focusable,
} from '../../../../../components';
import {space} from '../../../../../theme';
import {hasKeyboard, useDates} from '../../../../../utils';
import {ClosedDayNotice} from '../../../sync';
import {edited, editingOf} from '../draft/editing';
import {PutAsideList, useTicketDrafts} from '../PutAsideList';
import {useShortcuts} from '../useShortcuts';
import {CustomerBar} from './CustomerBar';
import {EditNotice} from './EditNotice';
import type {PadProps} from './Figure';
import {Goods} from './Goods';
import {Lines} from './Lines';
import {Pad} from './Pad';
import {SaveBar} from './SaveBar';
import {Saved} from './Saved';
import {Till} from './Till';
import {useChoices} from './useChoices';
import {useFinishing, type Keeping} from './useFinishing';

/** While the ticket is empty, its place shows those that wait to be taken up again. */
function Waiting({editing, edit}: PadProps) {
  const drafts = useTicketDrafts().drafts.filter(
    ({id}) => id !== editing.draft.id,
  );
  return (
    drafts.length > 0 && (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.waiting}>
        <PutAsideList
          drafts={drafts}
          onOpen={draft => edit({type: 'begin', draft})}
        />
      </ScrollView>
    )
  );
}

function TicketEditor(keeping: Keeping) {
  const {t} = useTranslation();
  const dates = useDates();
  const [editing, edit] = useReducer(edited, keeping.first, editingOf);
  const {draft, place, searching, saved} = editing;
  const {pickLot, pickCustomer, beginSearch} = useChoices(editing, edit);
  const {correcting, difference, beforeSave, ...finishing} = useFinishing(
    draft,
    edit,
    keeping,
  );
  const [dating, setDating] = useState(false);
  const pad = {editing, edit};
  const empty = draft.lines.length === 0;

  // Whenever no figure is open, what is typed on a computer finds goods.
  const search = useRef<Focusable>(null);
  useEffect(() => {
    if (hasKeyboard && !editing.place) {
      search.current?.focus();
    }
  }, [editing]);
  useShortcuts({Escape: () => edit({type: 'done'})});

  const title =
    (correcting && t('sales.correctTitle')) ||
    (draft.rewrite && t('sales.rewrite.title')) ||
    t('sales.newTicket');
  const when = draft.occurredAt && dates.moment(draft.occurredAt);

  const footer = saved ? (
    <>
      {/* The keypad hides the notice, and a quick sale never closes the keypad. */}
      <ClosedDayNotice />
      <Saved {...saved} edit={edit} />
    </>
  ) : (
    <>
      {!place && <ClosedDayNotice />}
      {beforeSave && (
        <Notice tone={difference ? 'warning' : 'accent'} message={beforeSave} />
      )}
      <ErrorNotice error={finishing.error} />
      <EditNotice {...pad} />
      <SaveBar
        {...pad}
        onSave={finishing.save}
        onPutAside={correcting ? undefined : finishing.putAside}
      />
    </>
  );

  return (
    <Screen
      title={when ? `${when} · ${title}` : title}
      scroll={false}
      actions={[
        {
          icon: when ? 'clock-edit' : 'clock-outline',
          label: t('dates.when', {moment: when ?? t('dates.now')}),
          onPress: () => setDating(true),
        },
        !correcting && {
          icon: 'file-remove-outline',
          label: t('sales.discard'),
          onPress: finishing.discard,
        },
      ]}>
      <Till
        customer={
          <CustomerBar
            draftId={draft.id}
            roomy={empty && !searching}
            customerId={draft.customerId}
            onPick={pickCustomer}
          />
        }
        goods={
          <Goods
            draftId={draft.id}
            onTicket={draft.lines.map(lotKey).join()}
            searchRef={search}
            onSearch={beginSearch}
            onPick={pickLot}
          />
        }
        pad={place && <Pad {...pad} place={place} />}
        ticket={empty ? <Waiting {...pad} /> : <Lines {...pad} />}
        hint={
          empty && (
            <Text tone="muted" align="center" style={styles.hint}>
              {t('sales.emptyTicket')}
            </Text>
          )
        }
        footer={footer}
      />
      {dating && (
        <MomentDialog
          moment={draft.occurredAt}
          onChange={occurredAt =>
            edit({type: 'set', values: {occurredAt, nextDay: false}})
          }
          onClose={() => setDating(false)}
        />
      )}
    </Screen>
  );
}

export const Editor = memo(TicketEditor);

const styles = StyleSheet.create({
  waiting: {padding: space.md, paddingTop: space.xs},
  hint: {padding: space.xl},
});
