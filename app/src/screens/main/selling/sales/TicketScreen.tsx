import {isOwing} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../../../components';
import {useCanOpen, type RouteProps} from '../../../../navigation';
import {useRecord} from '../../../../store/hooks';
import {RecordScreen, useMayVoid} from '../../records/RecordScreen';
import {VoidDialog} from '../../records/VoidDialog';
import {useSheets, useTicketSheet} from '../../sheets';
import {TicketCards} from './TicketCards';
import {VoidOutcome} from './VoidOutcome';
import {ticketName} from './words';

export default function TicketScreen({
  route,
  navigation,
}: RouteProps<'Ticket'>) {
  const {t} = useTranslation();
  const {id} = route.params;
  const canOpen = useCanOpen();
  const sheets = useSheets();
  const ticketSheet = useTicketSheet();
  const loaded = useRecord('ticket', id);
  const ticket = loaded.record;
  const [rewriting, setRewriting] = useState(false);

  const owing =
    ticket !== undefined && ticket.sync !== 'refused' && isOwing(ticket);
  const buttons = [
    useMayVoid(ticket) && {
      kind: 'outline' as const,
      label: t('sales.rewrite.action'),
      onPress: () => setRewriting(true),
    },
    // A customer's debt is written off from their statement. A walk-in has none.
    owing &&
      !ticket.customerId &&
      canOpen('WriteOffForm') && {
        kind: 'outline' as const,
        label: t('contacts.writeOff'),
        onPress: () => navigation.navigate('WriteOffForm', {ticketId: id}),
      },
    owing &&
      canOpen('ReceiptForm') && {
        label: t('sales.receive'),
        onPress: () =>
          navigation.navigate('ReceiptForm', {
            category: 'ticket',
            ticketId: id,
            ...(ticket.customerId && {contactId: ticket.customerId}),
          }),
      },
  ].filter(button => button !== false);

  const explainVoid = (isSlip: boolean) =>
    ticket && <VoidOutcome ticket={ticket} isSlip={isSlip} />;
  const explainRewrite = () => <Notice message={t('sales.rewrite.notYet')} />;

  return (
    <RecordScreen
      title={ticket ? ticketName(ticket, t) : t('terms.ticket')}
      loaded={loaded}
      actions={[
        ticket && {
          icon: 'printer-outline',
          label: t('common.print'),
          onPress: () => sheets.print(ticketSheet(ticket, {reprint: true})),
        },
      ]}
      explainVoid={explainVoid}
      buttons={
        buttons.length > 0 &&
        buttons.map(button => <Button key={button.label} grow {...button} />)
      }>
      {shown => (
        <>
          <TicketCards ticket={shown} />
          {rewriting && (
            <VoidDialog
              record={shown}
              title={t('sales.rewrite.action')}
              saveLabel={t('sales.rewrite.open')}
              explainVoid={explainRewrite}
              onVoid={({reason, occurredAt}) =>
                navigation.navigate('TicketEditor', {
                  rewriteId: id,
                  reason,
                  ...(occurredAt && {slip: 'yes'}),
                })
              }
              onClose={() => setRewriting(false)}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}
