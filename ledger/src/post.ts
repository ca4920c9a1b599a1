import type {Command, CreateKind, RequestOf} from './api';
import {clearStrayValue, refuseVastValue} from './books/costs';
import {correctLaterCounts} from './books/counts';
import {applyCredit} from './books/debts';
import type {Context, Entry} from './books/entry';
import {noticeBackdating} from './books/notices';
import {postCommission} from './books/truckloads';
import {sum} from './numbers/money';
import {addContact, addFundAccount, addProduct} from './rules/adding';
import {postCashEntry} from './rules/cashEntry';
import {postCommissionChange} from './rules/commissionChange';
import {postOpening} from './rules/opening';
import {postPurchase} from './rules/purchase';
import {postSettlement} from './rules/settlement';
import {postStocktake} from './rules/stocktake';
import {postStockTransfer} from './rules/stockTransfer';
import {postTicket} from './rules/ticket';
import {postVoid} from './rules/void';
import {postWriteOff} from './rules/writeOff';

const rules: {
  [Kind in CreateKind]: (context: Context, request: RequestOf<Kind>) => Entry[];
} = {
  contact: addContact,
  product: addProduct,
  fundAccount: addFundAccount,
  purchase: postPurchase,
  ticket: postTicket,
  cashEntry: postCashEntry,
  stocktake: postStocktake,
  stockTransfer: postStockTransfer,
  opening: postOpening,
  writeOff: postWriteOff,
  commissionChange: postCommissionChange,
  settlement: postSettlement,
};

const create = <Kind extends CreateKind>(
  context: Context,
  command: {kind: Kind; request: RequestOf<Kind>},
) => rules[command.kind](context, command.request);

/** What follows every record, whatever its kind. */
function finish(entry: Entry): void {
  postCommission(entry);
  correctLaterCounts(entry);
  refuseVastValue(entry);
  clearStrayValue(entry);
  applyCredit(entry);
  if (sum(entry.postings.map(({cents}) => cents)) !== 0) {
    throw new Error(`The postings of a ${entry.kind} do not sum to zero.`);
  }
}

/**
 * Posts one create or void into the working set, whole or not at all. Gives the
 * entries to store, or throws a `Refusal`.
 */
export function post(context: Context, command: Command): Entry[] {
  try {
    const entries =
      command.kind === 'void'
        ? postVoid(context, command)
        : create(context, command);
    entries.forEach(finish);
    noticeBackdating(entries);
    context.books.keep();
    context.partner?.books.keep();
    return entries;
  } catch (error) {
    context.books.undo();
    context.partner?.books.undo();
    throw error;
  }
}
