import {expect, type Locator} from '@playwright/test';
import type {App} from './App';

interface Payment {
  category:
    | 'Daily expense'
    | 'Truckload expense'
    | 'Purchase payment'
    | 'Consignor settlement'
    | 'Other payment';
  /** What to choose in each picker, by its label. */
  picks?: Record<string, string>;
  /** Without one, the amount that the form offers is paid. */
  amount?: string;
}

/** The Cashier tab and its forms. */
export class CashierPage {
  /** Which debts a receipt on total debt will pay. */
  readonly shares: Locator;
  readonly search: Locator;

  constructor(private readonly app: App) {
    this.shares = app.screen.getByRole('group', {name: 'This will pay'});
    this.search = app.page.getByRole('searchbox', {name: 'Who is paying?'});
  }

  async open(
    segment: 'Receipts' | 'Payments' | 'Transfers' | 'Settlement',
  ): Promise<void> {
    await this.app.openTab('Cashier', segment);
  }

  async newReceipt(
    category: 'Tickets' | 'Total debt' | 'Other',
  ): Promise<void> {
    await this.open('Receipts');
    await this.app.press('New receipt');
    await this.app.field('Amount').waitFor();
    await this.app.choose('Category', category);
  }

  /** Saves the open form, with this amount or else the one that it offers. */
  async save(amount?: string): Promise<void> {
    const field = this.app.field('Amount');
    if (amount) {
      await field.fill(amount);
    }
    await this.app.press('Save');
    await expect(field).toBeHidden();
  }

  /** Receives on total debt from anywhere in the app, and ends on Receipts. */
  async receive(customer: string, amount?: string): Promise<void> {
    await this.newReceipt('Total debt');
    await this.app.pick('Customer', customer);
    await this.save(amount);
  }

  async newPayment({category, picks = {}}: Payment): Promise<void> {
    await this.open('Payments');
    await this.app.press(category);
    for (const [label, name] of Object.entries(picks)) {
      await this.app.pick(label, name);
    }
  }

  async pay(payment: Payment): Promise<void> {
    await this.newPayment(payment);
    await this.save(payment.amount);
  }

  async newTransfer(from: string, to: string): Promise<void> {
    await this.open('Transfers');
    await this.app.press('New transfer');
    await this.app.choose('From', from);
    await this.app.choose('To', to);
  }

  /** An account's row, on Transfers or in Fund accounts. */
  account(name: string): Locator {
    return this.app.row(RegExp(`^${name} [^→]*$`));
  }
}
