import {randomUUID} from 'node:crypto';
import type {TestStall} from './TestStall';

/** Debts and money put on a stall through the API, for a cashier to find. */
export class Till {
  private constructor(
    private readonly stall: TestStall,
    readonly cashId: string,
    private readonly productId: string,
  ) {}

  static async of(stall: TestStall): Promise<Till> {
    const {id} = await stall.create('/products', {
      name: 'Cabbage',
      unit: 'box',
      defaultPriceCents: 200,
    });
    return new Till(stall, await stall.cashId(), id);
  }

  async contact(kind: string, name: string): Promise<string> {
    return (await this.stall.create('/contacts', {kind, name})).id;
  }

  /** An unpaid ticket; a walk-in's if there is no customer. */
  sell(
    customerId: string | null,
    unitPriceCents: number,
    truckloadId?: string,
  ) {
    const {productId} = this;
    return this.stall.create('/tickets', {
      customerId,
      lines: [{productId, truckloadId, qty: '1', unitPriceCents}],
    });
  }

  buy(contactId: string, unitCostCents: number) {
    const {productId} = this;
    return this.stall.create('/purchases', {
      type: 'own',
      contactId,
      lines: [{productId, qty: '1', unitCostCents}],
    });
  }

  consign(contactId: string, label: string) {
    return this.stall.create<{id: string; truckloadId: string}>('/purchases', {
      type: 'consignment',
      contactId,
      truckload: {id: randomUUID(), label},
      lines: [{productId: this.productId, qty: '1'}],
    });
  }

  takeIn(amountCents: number, more: object = {}) {
    return this.stall.create<{day: string}>('/cash-entries', {
      category: 'other_in',
      toAccountId: this.cashId,
      amountCents,
      ...more,
    });
  }

  payOut(amountCents: number) {
    return this.stall.create('/cash-entries', {
      category: 'daily',
      fromAccountId: this.cashId,
      amountCents,
    });
  }

  held = (accountId = this.cashId) =>
    this.stall.balanceOf('fund-accounts', accountId);
  owed = (contactId: string) => this.stall.balanceOf('contacts', contactId);
}
