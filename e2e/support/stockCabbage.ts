import type {TestStall} from './TestStall';

/** 100 jin of Cabbage bought at 1.20 and priced at 2.00, and a customer B who owes nothing. */
export async function stockCabbage(stall: TestStall) {
  const add = async (path: string, body: object) =>
    (await stall.create(path, body)).id;
  const productId = await add('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  });
  const customerId = await add('/contacts', {
    kind: 'customer',
    name: 'Buyer B',
  });
  await add('/purchases', {
    type: 'own',
    contactId: await add('/contacts', {kind: 'supplier', name: 'Supplier A'}),
    lines: [{productId, qty: '100', unitCostCents: 120}],
  });
  const cashId = await stall.cashId();

  return {
    productId,
    customerId,
    cashId,
    /** Sells B 30 jin for 60.00, of which `paidCents` is paid in cash. */
    sell: (paidCents = 0, more: object = {}) =>
      add('/tickets', {
        customerId,
        lines: [{productId, qty: '30', unitPriceCents: 200}],
        payments: paidCents ? [{accountId: cashId, cents: paidCents}] : [],
        ...more,
      }),
    books: async () => ({
      stock: (await stall.read<{items: [{qty: string}]}>('/stock')).items[0]
        .qty,
      owedCents: await stall.balanceOf('contacts', customerId),
      cashCents: await stall.balanceOf('fund-accounts', cashId),
    }),
  };
}
