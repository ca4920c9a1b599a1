import type {ContactKind} from '../api';
import {lotOf, type Known} from '../effects';
import {lotKey} from '../ids';
import {invalid} from '../refusal';
import type {LotRef} from './lines';
import type {
  AccountState,
  ContactState,
  Count,
  Item,
  Loaded,
  LotState,
  ProductState,
  SalesDayState,
  StallState,
  StandingSettlement,
  TruckloadState,
  VoidTarget,
} from './state';
import {Table} from './table';

const byId = ({id}: {id: string}) => id;

function named<Row extends object>(
  table: Table<Row>,
  id: string,
  path: string,
) {
  const row = table.get(id);
  if (!row) {
    throw invalid(path, 'unknown_id');
  }
  return row;
}

/**
 * One stall's books, as far as a group of records touches them. Each look-up takes
 * the `path` of the field that named the row, to refuse an unknown id by.
 */
export class WorkingSet implements Known {
  stall: Readonly<StallState>;
  readonly contacts: Table<ContactState>;
  readonly products: Table<ProductState>;
  readonly accounts: Table<AccountState>;
  readonly truckloads: Table<TruckloadState>;
  readonly lots: Table<LotState>;
  readonly salesDays: Table<SalesDayState>;
  readonly items: Table<Item>;
  readonly opened: Table<{id: string}>;
  readonly settlements: StandingSettlement[];
  readonly staffIds: string[];
  readonly movedSince: Map<string, number>;
  readonly target: VoidTarget | null;
  private readonly counts = new Map<string, Count[]>();
  private readonly itemIds = new Map<string | null, Set<string>>();
  private keptStall: Readonly<StallState>;

  constructor(loaded: Loaded) {
    this.stall = this.keptStall = loaded.stall;
    this.contacts = new Table<ContactState>(byId, loaded.contacts);
    this.products = new Table<ProductState>(byId, loaded.products);
    this.accounts = new Table<AccountState>(byId, loaded.accounts);
    this.truckloads = new Table<TruckloadState>(byId, loaded.truckloads);
    this.lots = new Table<LotState>(lotKey, loaded.lots);
    this.salesDays = new Table(({day}) => day, loaded.salesDays);
    this.items = new Table<Item>(byId, loaded.items);
    this.opened = new Table(byId, loaded.opened);
    this.settlements = loaded.settlements;
    this.staffIds = loaded.staffIds;
    this.movedSince = new Map(
      loaded.movedSince.map(({subject, units}) => [subject, units]),
    );
    this.target = loaded.target;
    loaded.items.forEach(item => this.indexItem(item));
    for (const count of loaded.counts) {
      const counts = this.countsOf(count.subject);
      counts.push(count);
      this.counts.set(count.subject, counts);
    }
  }

  contact(
    id: string,
    path = 'contactId',
    kind?: ContactKind,
  ): Readonly<ContactState> {
    const contact = named(this.contacts, id, path);
    if (kind && contact.kind !== kind) {
      throw invalid(path, 'wrong_kind');
    }
    return contact;
  }

  product(id: string, path = 'productId'): Readonly<ProductState> {
    return named(this.products, id, path);
  }

  account(id: string, path = 'accountId'): Readonly<AccountState> {
    return named(this.accounts, id, path);
  }

  truckload(id: string, path = 'truckloadId'): Readonly<TruckloadState> {
    return named(this.truckloads, id, path);
  }

  /** A truckload of consigned goods; of that consignor, if one is named. */
  consignedTruckload(
    id: string,
    consignorId: string | null,
  ): Readonly<TruckloadState> {
    const truckload = this.truckload(id);
    if (!truckload.consignorId) {
      throw invalid('truckloadId', 'wrong_kind');
    }
    if (
      consignorId &&
      this.contact(consignorId, 'contactId', 'consignor').id !==
        truckload.consignorId
    ) {
      throw invalid('truckloadId', 'other_consignor');
    }
    return truckload;
  }

  item(id: string, path = 'ticketIds'): Readonly<Item> {
    return named(this.items, id, path);
  }

  lot({productId, truckloadId}: LotRef): Readonly<LotState> {
    return (
      this.lots.get(lotKey({productId, truckloadId})) ?? {
        productId,
        truckloadId,
        qtyMilli: 0,
        valueCents: 0,
        lastCents: 0,
        lastMilli: 1,
      }
    );
  }

  /** The lot that a record's line names. */
  lotOfLine(line: LotRef, index: number): LotRef {
    this.product(line.productId, `lines.${index}.productId`);
    if (line.truckloadId) {
      this.truckload(line.truckloadId, `lines.${index}.truckloadId`);
    }
    return lotOf(line, this);
  }

  salesDay(day: string): Readonly<SalesDayState> {
    return (
      this.salesDays.get(day) ?? {
        day,
        lastNumber: 0,
        ticketCount: 0,
        ownCents: 0,
        consignedCents: 0,
      }
    );
  }

  countsOf(subject: string): Count[] {
    return this.counts.get(subject) ?? [];
  }

  addItem(item: Item): void {
    this.indexItem(this.items.put(item));
  }

  itemsOf(customerId: string): Readonly<Item>[] {
    return [...(this.itemIds.get(customerId) ?? [])]
      .map(id => this.items.get(id))
      .filter((item): item is Item => item?.customerId === customerId);
  }

  contactKind(contactId: string): ContactKind | undefined {
    return this.contacts.get(contactId)?.kind;
  }

  consignorOf(truckloadId: string): string | null | undefined {
    return this.truckloads.get(truckloadId)?.consignorId;
  }

  /** Keeps the changes of the record that was just posted. */
  keep(): void {
    this.keptStall = this.stall;
    this.tables().forEach(table => table.keep());
  }

  /** Takes back the changes of a record that was refused half-way. */
  undo(): void {
    this.stall = this.keptStall;
    this.tables().forEach(table => table.undo());
  }

  private tables() {
    return [
      this.contacts,
      this.products,
      this.accounts,
      this.truckloads,
      this.lots,
      this.salesDays,
      this.items,
      this.opened,
    ];
  }

  private indexItem({id, customerId}: Item) {
    this.itemIds.set(
      customerId,
      (this.itemIds.get(customerId) ?? new Set<string>()).add(id),
    );
  }
}
