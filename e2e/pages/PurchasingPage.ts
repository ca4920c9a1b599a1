import {expect, type Locator} from '@playwright/test';
import type {App} from './App';

export interface PurchaseLine {
  product: string;
  qty?: string;
  weighing?: {packages: string; gross: string; tare: string};
  cost?: string;
}

/** With a consignor it is a consignment, and needs a truckload's label. */
export interface Purchase {
  supplier?: string;
  consignor?: string;
  truckload?: string;
  lines: PurchaseLine[];
}

/** The purchase list and form, and truckloads. */
export class PurchasingPage {
  constructor(private readonly app: App) {}

  async open(): Promise<void> {
    await this.app.openTab('Selling', 'Purchasing');
  }

  async newPurchase(): Promise<void> {
    await this.open();
    await this.app.press('New purchase');
  }

  line(number: number): Locator {
    return this.app.screen.getByRole('group', {
      name: `Line ${number}`,
      exact: true,
    });
  }

  field(number: number, label: string | RegExp): Locator {
    return this.line(number).getByRole('textbox', {name: label});
  }

  async fillLine(
    number: number,
    {product, qty, weighing, cost}: PurchaseLine,
  ): Promise<void> {
    await this.app.pick('Product', product, this.line(number));
    if (weighing) {
      await this.line(number).getByRole('checkbox', {name: 'Weigh'}).click();
      await this.field(number, 'Packages').fill(weighing.packages);
      await this.field(number, 'Gross').fill(weighing.gross);
      await this.field(number, 'Tare').fill(weighing.tare);
    } else {
      await this.field(number, 'Quantity').fill(qty ?? '');
    }
    await this.field(number, /Unit cost|Guide price/).fill(cost ?? '');
  }

  /** Fills in the open form. */
  async write({
    supplier,
    consignor,
    truckload,
    lines,
  }: Purchase): Promise<void> {
    if (consignor) {
      await this.app.choose('Type', 'Consignment');
      await this.app.pick('Consignor', consignor);
    } else if (supplier) {
      await this.app.pick('Supplier', supplier);
    }
    if (truckload) {
      await this.app.fill({'Truckload label': truckload});
    }
    for (const [index, line] of lines.entries()) {
      if (index > 0) {
        await this.app.press('Add a line');
      }
      await this.fillLine(index + 1, line);
    }
  }

  async save(): Promise<void> {
    await this.app.press('Save');
    await expect(this.app.text('Written by')).toBeVisible();
  }

  /** Records a purchase from anywhere in the app, and ends on its page. */
  async buy(purchase: Purchase): Promise<void> {
    await this.newPurchase();
    await this.write(purchase);
    await this.save();
  }

  async openTruckload(label: string): Promise<void> {
    await this.open();
    await this.app.press('Truckloads');
    await this.app
      .row(label)
      .filter({has: this.app.page.getByText(label, {exact: true})})
      .click();
  }
}
