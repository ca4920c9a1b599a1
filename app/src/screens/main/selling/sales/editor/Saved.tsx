import type {Dispatch} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Amount,
  Button,
  Icon,
  Notice,
  Row,
  Text,
  TicketBadge,
} from '../../../../../components';
import {useContact, useRecord} from '../../../../../store/hooks';
import {space} from '../../../../../theme';
import {useDates} from '../../../../../utils';
import {useSheets, useTicketSheet} from '../../../sheets';
import {SyncBadge} from '../../../sync';
import type {Edit, JustSaved} from '../draft/editing';
import {useShortcuts} from '../useShortcuts';
import {debtText, ticketName, useBuyerName} from '../words';

/** Stands where Save was. The goods and customers stay in reach, and a tap on one begins the next ticket. */
export function Saved({
  id,
  difference,
  occurredAt,
  edit,
}: JustSaved & {edit: Dispatch<Edit>}) {
  const {t} = useTranslation();
  const dates = useDates();
  const sheets = useSheets();
  const ticketSheet = useTicketSheet();
  const ticket = useRecord('ticket', id).record;
  const name = useBuyerName(ticket?.customerId ?? null);
  const balanceCents = useContact(ticket?.customerId)?.balanceCents;
  const print = () => ticket && sheets.print(ticketSheet(ticket));
  const onNext = () => edit({type: 'done'});
  useShortcuts({'Ctrl+P': print, 'Ctrl+Enter': onNext});
  return (
    <View style={styles.saved}>
      {ticket && (
        <View role="status" aria-live="polite" style={styles.summary}>
          {ticket.sync === 'refused' ? (
            <Icon name="alert-circle" color="error" size={32} />
          ) : (
            <Icon name="check-circle" color="success" size={32} />
          )}
          <View style={styles.words}>
            <Text bold>
              {t('sales.saved', {ticket: ticketName(ticket, t)})}
            </Text>
            <Text size="small" numberOfLines={1}>
              {name}
            </Text>
            {balanceCents !== undefined && (
              <Text size="small" tone="muted">
                {debtText(balanceCents, t)}
              </Text>
            )}
          </View>
          <View style={styles.figures}>
            <Amount size="figure" cents={ticket.totalCents} />
            {ticket.sync ? (
              <SyncBadge sync={ticket.sync} />
            ) : (
              <TicketBadge status={ticket.status} />
            )}
          </View>
        </View>
      )}
      {difference && <Notice tone="warning" message={difference} />}
      {occurredAt && (
        <Button
          kind="outline"
          icon="clock-outline"
          label={t('sales.anotherAt', {moment: dates.moment(occurredAt)})}
          onPress={() => edit({type: 'set', values: {occurredAt}})}
        />
      )}
      <Row>
        <Button
          grow
          kind="outline"
          icon="printer-outline"
          label={t('common.print')}
          onPress={print}
        />
        <Button grow label={t('sales.nextTicket')} onPress={onNext} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  saved: {gap: space.md, paddingTop: space.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  words: {flex: 1},
  figures: {alignItems: 'flex-end'},
});
