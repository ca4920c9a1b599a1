import type {Stall} from '../api';
import type {Known} from '../effects';
import {Patched} from './Patched';
import {knownOf, type LocalRecord, type RowOf, type StallRows} from './rows';

/** Whose device it is, and the stall with their roles. */
export interface Onlooker {
  userId: string;
  stall: Stall;
}

export const contactOf = (record: LocalRecord): string | null =>
  record.recordKind === 'ticket'
    ? record.customerId
    : 'contactId' in record
      ? record.contactId
      : null;

/** Changes to rows that leave the originals alone. */
export class Layer implements Known {
  rows: StallRows;
  readonly userId: string;
  readonly stall: Stall;
  private readonly patched = new Set<keyof RowOf>();
  private idsByContact: Map<string, Set<string>> | null = null;

  constructor(rows: StallRows, {userId, stall}: Onlooker) {
    this.rows = rows;
    this.userId = userId;
    this.stall = stall;
  }

  get<Table extends keyof RowOf>(table: Table, key: string | null | undefined) {
    return this.rows[table].get(key ?? '') as RowOf[Table] | undefined;
  }

  put<Table extends keyof RowOf>(table: Table, key: string, row: RowOf[Table]) {
    if (!this.patched.has(table)) {
      const patched = Patched.over<unknown>(this.rows[table]);
      this.rows = {...this.rows, [table]: patched};
      this.patched.add(table);
    }
    (this.rows[table] as Patched<RowOf[Table]>).set(key, row);
  }

  putRecord(record: LocalRecord): void {
    this.put('records', record.id, record);
    this.index(record);
  }

  /** A contact's records that count: neither void nor refused. */
  standingRecordsOf(contactId: string): LocalRecord[] {
    if (!this.idsByContact) {
      this.idsByContact = new Map();
      this.rows.records.forEach(record => this.index(record));
    }
    return [...(this.idsByContact.get(contactId) ?? [])]
      .flatMap(id => this.get('records', id) ?? [])
      .filter(record => !record.voided && record.sync !== 'refused');
  }

  contactKind(contactId: string) {
    return knownOf(this.rows).contactKind(contactId);
  }

  consignorOf(truckloadId: string) {
    return knownOf(this.rows).consignorOf(truckloadId);
  }

  private index(record: LocalRecord) {
    const contactId = contactOf(record);
    if (contactId && this.idsByContact) {
      const ids = this.idsByContact.get(contactId) ?? new Set();
      this.idsByContact.set(contactId, ids.add(record.id));
    }
  }
}
