import type {Correcting, Screens} from '../../../../navigation/types';
import {unbuilt} from '../../../../navigation/unbuilt';

export type SalesParams = {
  Ticket: {id: string};
  TicketEditor:
    ({customerId?: string; rewriteId?: string} & Correcting) | undefined;
};

export const salesScreens: Screens<SalesParams> = {
  Ticket: {path: 'tickets/:id', needs: 'tickets.read', load: unbuilt},
  TicketEditor: {
    path: 'ticket-editor',
    needs: 'tickets.write',
    fillsWindow: true,
    load: unbuilt,
  },
};
