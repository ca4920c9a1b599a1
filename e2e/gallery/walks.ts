import type {Sample} from '@steelyard/dev';
import type * as en from '../../app/src/locales/en';
import type * as zh from '../../app/src/locales/zh';
import {
  breakPrinting,
  choose,
  chooseFile,
  closeDay,
  fill,
  inGroup,
  loseSignal,
  moveToOtherTab,
  refuseNextRecord,
  tick,
  until,
  type Step,
} from './steps';

type Words = typeof en | typeof zh;

/**
 * A screen, by its name in `addresses.ts`, and the steps to each stop on it. A stop
 * goes on from the one before, once any dialog of that one is closed.
 */
export type Walk = [screen: string, stops: Record<string, Step[]>];

/** Of the goods that can be weighed. */
const line = ({sales, units}: Words, tile: number, qty: string): Step[] => [
  inGroup(sales.goods, RegExp(`\\d ?${units.jin}`), tile),
  ...[...qty].map(digit => inGroup(sales.keypad, digit)),
];

/** The owner's dialogs, pickers and pads. The editor comes last, since its tickets show on other screens. */
export function dialogWalks(words: Words, {staff}: Sample): Walk[] {
  const {cashier, common, contacts, dates, purchasing, sales} = words;
  const {sheets, stock, terms} = words;
  const {customer, supplier} = words.contactKinds;
  const done = inGroup(sales.keypad, common.done);
  const clerk = staff.sales.user.displayName;
  return [
    [
      'Home',
      {
        stalls: [words.stalls.switchFrom],
        newStall: [words.stalls.switchFrom, words.stalls.new],
      },
    ],
    [
      'Me',
      {
        language: [words.me.language],
        theme: [words.me.theme],
        signOut: [words.signOut.action],
      },
    ],
    ['Devices', {signOut: [words.signOut.action]}],
    ['Activity', {people: [words.staff.activity.everyone]}],
    [
      'Staff',
      {
        roles: [clerk],
        remove: [words.staff.remove],
        makeOwner: [tick(words.roles.owner), common.save],
      },
    ],
    [
      'StallSettings',
      {
        commission: [fill(words.me.settings.names.commissionBps, '5')],
        discard: [common.back],
      },
    ],
    [
      'Import',
      {
        rows: [
          chooseFile(
            'Name,Phone,Opening balance',
            'Lin,10000000101,1250.50',
            'Qiao,,12..5',
          ),
          until(words.files.import.toAdd),
        ],
      },
    ],
    [
      'DailySales',
      {sheet: [words.reports.printOrShare, until(sheets.saveImage)]},
    ],
    [
      'ContactStatement',
      {days: [dates.all], sheet: [common.share, until(sheets.saveImage)]},
    ],
    ['AccountOfSales', {sheet: [common.share, until(sheets.saveImage)]}],
    [
      'Ticket',
      {
        void: [common.void],
        rewrite: [sales.rewrite.action],
        notPrinted: [breakPrinting, common.print, until(sheets.notPrinted)],
      },
    ],
    [
      'Settlement',
      {
        void: [common.void],
        sheet: [common.share, until(sheets.saveImage)],
      },
    ],
    ...[
      'CashEntry',
      'Purchase',
      'Stocktake',
      'StockTransfer',
      'WriteOff',
      'Opening',
    ].map((record): Walk => [record, {void: [common.void]}]),
    ['Truckload', {commission: [words.records.commission.change]}],
    ['Truckloads', {consignors: [purchasing.truckloads.allConsignors]}],
    ['PurchaseLookup', {sources: [purchasing.allSources]}],
    [
      'StockLog',
      {products: [stock.products.all], truckloads: [stock.log.allSources]},
    ],
    ['StockTransferForm', {stalls: [stock.transfer.toStall]}],
    [
      'PurchaseForm',
      {
        suppliers: [supplier],
        addSupplier: [supplier, contacts.add.supplier],
        products: [terms.product],
        addProduct: [terms.product, stock.products.add],
        faults: [tick(sales.weigh), common.save],
      },
    ],
    ['Cashier-payments', {contacts: [cashier.anyone]}],
    [
      'Cashier-settlement',
      {
        day: [dates.today],
        cashiers: [cashier.settlement.myself],
        uncounted: [cashier.settlement.close],
      },
    ],
    [
      'ReceiptForm',
      {
        customers: [customer],
        moment: [dates.when],
        tickets: [choose(cashier.category, cashier.short.ticket)],
      },
    ],
    [
      'PaymentForm',
      {
        truckloads: [
          choose(cashier.category, cashier.short.consignor),
          terms.truckload,
        ],
      },
    ],
    [
      'TicketEditor',
      {
        customers: [customer],
        addCustomer: [customer, contacts.add.customer],
        keypad: [
          inGroup(sales.recent, /./),
          ...[...line(words, 0, '12'), done],
          ...[...line(words, 1, '8'), done],
          ...line(words, 2, '35'),
        ],
        weigh: [tick(sales.weigh)],
        discount: [tick(sales.weigh), sales.discount],
        split: [sales.inParts],
        discard: [sales.discard],
        putAside: [sales.putAside],
        saved: [...line(words, 0, '6'), common.save, until(sales.numbered)],
      },
    ],
  ];
}

/** The owner is asked to approve. Of the clerk's tickets, one is refused, one needs an Owner, and one finds no signal. */
export function afterTheClose(words: Words): Record<'owner' | 'clerk', Walk[]> {
  const {common, contacts, sync} = words;
  const sell = (tile: number, qty: string) => [
    ...line(words, tile, qty),
    common.save,
  ];
  const refused = `{{mark}}${sync.forbidden}`;
  return {
    owner: [
      ['Home', {approvals: [closeDay, until(sync.approvals.waiting_other)]}],
      [
        'Approvals',
        {
          waiting: [until(sync.approvals.approve)],
          decline: [sync.approvals.decline],
        },
      ],
      [
        'ContactStatement',
        {archived: [common.archive, until(contacts.archivedHint)]},
      ],
      [
        'Home',
        {otherTab: [moveToOtherTab(sync.useHere), until(sync.otherTab)]},
      ],
    ],
    clerk: [
      ['Home', {clerk: []}],
      // Their scripts are fetched while there is a signal.
      ['Selling-sales', {}],
      ['PendingSync', {}],
      [
        'TicketEditor',
        {
          refused: [
            refuseNextRecord,
            ...sell(0, '20'),
            until(sync.states.refused),
          ],
          approval: [...sell(1, '15'), until(sync.states.approval)],
          offline: [loseSignal, ...sell(2, '4'), until(sync.states.pending)],
        },
      ],
      ['Selling-sales', {unsent: []}],
      [
        'PendingSync',
        {waiting: [], refused: [refused], discard: [refused, common.discard]},
      ],
    ],
  };
}
