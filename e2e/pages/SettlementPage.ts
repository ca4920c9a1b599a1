import {expect, type Locator} from '@playwright/test';
import type {App} from './App';

/** The Settlement segment, and the page that a close leads to. */
export class SettlementPage {
  constructor(private readonly app: App) {}

  async open(): Promise<void> {
    await this.app.holdPrinting();
    await this.app.openTab('Cashier', 'Settlement');
  }

  /** A day of this month or the last. */
  async chooseDay(day: string): Promise<void> {
    const label = new Date(day).toUTCString().slice(5, 16).replace(/^0/, '');
    await this.app.press('Today');
    await this.app.button('Previous month').waitFor();
    if (await this.app.button(label).isHidden()) {
      await this.app.press('Previous month');
    }
    await this.app.press(label);
  }

  account(name: string): Locator {
    return this.app.screen.getByRole('group', {name, exact: true});
  }

  async count(account: string, amount: string): Promise<void> {
    await this.account(account).getByRole('textbox').fill(amount);
  }

  async close(): Promise<void> {
    await this.app.press('Close and print');
    await expect(this.app.button('Print again')).toBeVisible();
  }
}
