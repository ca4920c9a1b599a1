import {expect, type Locator} from '@playwright/test';
import type {App} from './App';

/** The stock list and its four actions. */
export class StockPage {
  constructor(private readonly app: App) {}

  async open(
    action?:
      'Transfer' | 'Stocktake' | 'In/Out log' | 'Purchase lookup' | 'Products',
  ): Promise<void> {
    await this.app.openTab('Selling', 'Stock');
    if (action) {
      await this.app.press(action);
    }
  }

  /** A row of the stock list. `source` is "Own", or part of a consignor's or truckload's name. */
  lot(product: string, source = ''): Locator {
    return this.app.row(product).filter({hasText: source});
  }

  async expectOnHand(product: string, quantity: string): Promise<void> {
    await this.open();
    await expect(
      this.lot(product).getByText(quantity, {exact: true}),
    ).toBeVisible();
  }

  /** The field beside a lot, in a stocktake or a transfer. */
  field(product: string): Locator {
    return this.app.screen.getByRole('textbox', {name: `: ${product},`});
  }

  private async save(quantities: Record<string, string>): Promise<void> {
    for (const [product, qty] of Object.entries(quantities)) {
      await this.field(product).fill(qty);
    }
    await this.app.press('Save');
    await expect(this.app.text('Written by')).toBeVisible();
  }

  /** Saves a stocktake from anywhere in the app, and ends on its page. */
  async count(quantities: Record<string, string>, note = ''): Promise<void> {
    await this.open('Stocktake');
    await this.app.fill({Note: note});
    await this.save(quantities);
  }
}
