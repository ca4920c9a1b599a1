import * as z from 'zod';
import {defineEndpoints} from '../endpoint';
import {cashEntry, cashEntryCalls} from './cashEntry';
import {commissionChange, commissionChangeCalls} from './commissionChange';
import {opening, openingCalls} from './opening';
import {purchase, purchaseCalls} from './purchase';
import {settlement, settlementCalls} from './settlement';
import {stockTransfer, stockTransferCalls} from './stockTransfer';
import {stocktake, stocktakeCalls} from './stocktake';
import {ticket, ticketCalls} from './ticket';
import {writeOff, writeOffCalls} from './writeOff';
import type {RecordKind} from './record';

export * from './cashEntry';
export * from './commissionChange';
export * from './opening';
export * from './purchase';
export * from './record';
export * from './settlement';
export * from './stockTransfer';
export * from './stocktake';
export * from './ticket';
export * from './weighing';
export * from './writeOff';

/** Each kind's path, schemas and calls. */
export const recordApi = {
  purchase: purchaseCalls,
  ticket: ticketCalls,
  cashEntry: cashEntryCalls,
  stocktake: stocktakeCalls,
  stockTransfer: stockTransferCalls,
  opening: openingCalls,
  writeOff: writeOffCalls,
  commissionChange: commissionChangeCalls,
  settlement: settlementCalls,
} satisfies Record<RecordKind, unknown>;

export const anyRecord = z.discriminatedUnion('recordKind', [
  purchase,
  ticket,
  cashEntry,
  stocktake,
  stockTransfer,
  opening,
  writeOff,
  commissionChange,
  settlement,
]);
export type AnyRecord = z.infer<typeof anyRecord>;
export type RecordOf<Kind extends RecordKind> = Extract<
  AnyRecord,
  {recordKind: Kind}
>;

export const recordEndpoints = defineEndpoints({
  createPurchase: purchaseCalls.create,
  listPurchases: purchaseCalls.list,
  readPurchase: purchaseCalls.read,
  voidPurchase: purchaseCalls.void,
  createTicket: ticketCalls.create,
  listTickets: ticketCalls.list,
  readTicket: ticketCalls.read,
  voidTicket: ticketCalls.void,
  createCashEntry: cashEntryCalls.create,
  listCashEntries: cashEntryCalls.list,
  readCashEntry: cashEntryCalls.read,
  voidCashEntry: cashEntryCalls.void,
  createStocktake: stocktakeCalls.create,
  listStocktakes: stocktakeCalls.list,
  readStocktake: stocktakeCalls.read,
  voidStocktake: stocktakeCalls.void,
  createStockTransfer: stockTransferCalls.create,
  listStockTransfers: stockTransferCalls.list,
  readStockTransfer: stockTransferCalls.read,
  voidStockTransfer: stockTransferCalls.void,
  createOpening: openingCalls.create,
  listOpenings: openingCalls.list,
  readOpening: openingCalls.read,
  voidOpening: openingCalls.void,
  createWriteOff: writeOffCalls.create,
  listWriteOffs: writeOffCalls.list,
  readWriteOff: writeOffCalls.read,
  voidWriteOff: writeOffCalls.void,
  createCommissionChange: commissionChangeCalls.create,
  listCommissionChanges: commissionChangeCalls.list,
  readCommissionChange: commissionChangeCalls.read,
  createSettlement: settlementCalls.create,
  listSettlements: settlementCalls.list,
  readSettlement: settlementCalls.read,
  voidSettlement: settlementCalls.void,
});
