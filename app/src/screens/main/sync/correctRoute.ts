import {cashCategories, type Command} from '@steelyard/ledger';

const forms = {
  contact: 'ContactForm',
  product: 'ProductForm',
  fundAccount: 'FundAccountForm',
  ticket: 'TicketEditor',
  purchase: 'PurchaseForm',
  stocktake: 'StocktakeForm',
  opening: 'OpeningForm',
  writeOff: 'WriteOffForm',
  receipt: 'ReceiptForm',
  payment: 'PaymentForm',
  transfer: 'TransferForm',
  void: null,
  commissionChange: null,
  settlement: null,
  stockTransfer: null,
} as const;

/** The form that reopens a refused record when it is given `correctId`, if there is one. */
export const correctRoute = (command: Command) =>
  forms[
    command.kind === 'cashEntry'
      ? cashCategories[command.request.category].kind
      : command.kind
  ];
