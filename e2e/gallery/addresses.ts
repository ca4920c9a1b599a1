import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import {ok, type Sample} from '@steelyard/dev';

type Registry = Record<string, {path: string}>;

// Required, since an import would have this package type-check every screen of the app.
const pages: Registry = require('../../app/src/navigation/screens').screens;
const tabs: Registry = require('../../app/src/navigation/tabs').tabs;

const segments: Record<string, string[]> = {
  Contacts: ['customer', 'consignor', 'supplier', 'staff'],
  Selling: ['purchasing', 'sales', 'stock'],
  Cashier: ['receipts', 'payments', 'transfers', 'settlement'],
};

/** The tab whose list stands beside a page in a wide window, by the page's path. The rest open under Me. */
const besides = {
  contacts: /^(contact|address|import|write-off|opening)|account-of-sales/,
  selling: /^(ticket|purchase|truckload|stock|product|commission)/,
  cashier: /^(cash|receipt|payment|transfer|settlement)/,
};

/** The address of every tab, segment and page, by its name. A page of one record shows one of the sample's. */
export async function addressesIn({stall, staff, accountIds}: Sample) {
  const api = `/stalls/${stall.id}`;
  const firstOf = async (list: string) => {
    type Item = {id: string; day: string; customerId: string};
    const {items} = await ok(
      staff.owner.get<{items: Item[]}>(`${api}/${list}`),
    );
    assert(items[0], `The sample stall has no ${list} to show.`);
    return items[0];
  };

  const ticket = await firstOf('tickets?status=partial');
  const truckload = await firstOf('truckloads?status=open');
  // The one kind of record that the sample's trade never makes.
  await ok(
    staff.owner.post(`${api}/commission-changes`, {
      id: randomUUID(),
      truckloadId: truckload.id,
      commissionBps: 500,
    }),
  );
  const ids: Record<string, string> = {
    tickets: ticket.id,
    contacts: ticket.customerId,
    truckloads: truckload.id,
    'fund-accounts': accountIds.cash,
  };
  const params: Record<string, Record<string, string>> = {
    AddressBook: {kind: 'customer'},
    Import: {list: 'contacts'},
    OpeningForm: {accountId: accountIds.owner},
    ReceiptForm: {contactId: ticket.customerId},
    ReportRecords: {list: 'ticket', from: ticket.day, to: ticket.day},
    WriteOffForm: {contactId: ticket.customerId},
  };

  const addresses: Record<string, string> = {};
  for (const [name, {path}] of Object.entries(tabs)) {
    for (const segment of segments[name] ?? []) {
      addresses[`${name}-${segment}`] = `/${path}?segment=${segment}`;
    }
    if (!segments[name]) {
      addresses[name] = `/${path}`;
    }
  }
  for (const [name, {path}] of Object.entries(pages)) {
    const query = new URLSearchParams(params[name]);
    const [, list] = /^([\w-]+)\/:id/.exec(path) ?? [];
    if (list) {
      query.set('id', ids[list] ?? (await firstOf(list)).id);
    }
    const filled = path.replace(/:(\w+)/g, (_, param: string) => {
      const value = query.get(param);
      assert(value, `Give ${name} its "${param}" in e2e/gallery/addresses.ts.`);
      query.delete(param);
      return value;
    });
    const [tab = 'me'] =
      Object.entries(besides).find(([, paths]) => paths.test(path)) ?? [];
    addresses[name] = `/${tab}/${filled}?${query}`;
  }
  for (const kind of ['consignor', 'supplier']) {
    const {id} = await firstOf(`contacts?kind=${kind}`);
    addresses[`ContactStatement-${kind}`] = `/contacts/contacts/${id}`;
  }
  return addresses;
}
