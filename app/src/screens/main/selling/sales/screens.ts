import type {Correcting, Screens} from '../../../../navigation/types';

export interface EditorParams extends Correcting {
  customerId?: string;
  /** A ticket that was put aside. */
  draftId?: string;
  /** The ticket to void and rewrite, why, and whether it was a slip of the pen. */
  rewriteId?: string;
  reason?: string;
  slip?: 'yes';
}

export type SalesParams = {
  Ticket: {id: string};
  TicketEditor: EditorParams | undefined;
  StockOnHand: undefined;
};

export const salesScreens: Screens<SalesParams> = {
  Ticket: {
    path: 'tickets/:id',
    needs: 'tickets.read',
    load: () => import('./TicketScreen'),
  },
  TicketEditor: {
    path: 'ticket-editor',
    needs: 'tickets.write',
    fillsWindow: true,
    load: () => import('./TicketEditorScreen'),
  },
  StockOnHand: {
    path: 'stock-on-hand',
    needs: 'tickets.write',
    load: () => import('../stock/StockOnHandScreen'),
  },
};
