import {expect, type Locator} from '@playwright/test';
import type {App} from './App';

export interface Line {
  product: string;
  /** Part of the tile's source, such as a truckload's label, where the product has several lots. */
  source?: string;
  qty: string;
  price?: string;
}

export interface Sale {
  customer?: string;
  lines: Line[];
  /** The account that takes the whole total. Without one the ticket is unpaid. */
  paidInto?: string;
}

/** The Sales list, the ticket editor and a ticket's page. */
export class SalesPage {
  readonly keypad: Locator;
  readonly lines: Locator;
  readonly total: Locator;
  /** What the editor says after Save: "Ticket 1 saved", or while unsent "Slip 7K2M9Q saved". */
  readonly saved: Locator;

  constructor(private readonly app: App) {
    this.keypad = app.screen.getByRole('group', {name: 'Keypad'});
    this.lines = app.screen
      .getByRole('group', {name: 'Lines'})
      .getByRole('button');
    this.total = app.row('Total:');
    this.saved = app.screen.getByRole('status');
  }

  async open(): Promise<void> {
    await this.app.openTab('Selling');
    const segment = this.app.screen.getByRole('tab', {name: 'Sales'});
    // A clerk has no segments to choose from.
    await segment.or(this.app.button('New ticket')).first().waitFor();
    if (await segment.isVisible()) {
      await segment.click();
    }
  }

  async newTicket(): Promise<void> {
    await this.open();
    await this.app.press('New ticket');
  }

  tile(product: string, source = ''): Locator {
    return this.app.screen
      .getByRole('group', {name: 'Goods'})
      .getByRole('button', {name: product})
      .filter({hasText: source})
      .first();
  }

  async key(name: string | RegExp): Promise<void> {
    await this.keypad.getByRole('button', {name, exact: true}).click();
  }

  async digits(typed: string): Promise<void> {
    for (const digit of typed) {
      await this.key(digit);
    }
  }

  /** Types into one figure after the other. */
  async figures(first: string, ...rest: string[]): Promise<void> {
    await this.digits(first);
    for (const typed of rest) {
      await this.key(/^Next/);
      await this.digits(typed);
    }
  }

  /** A figure is a text field on a computer, and a button on a touch screen. */
  figure(label: string): Locator {
    return this.app.field(label).or(this.app.button(RegExp(`^${label}:`)));
  }

  async addLine({product, source, qty, price}: Line): Promise<void> {
    await this.tile(product, source).click();
    await this.figures(qty, ...(price ? [price] : []));
  }

  async save(): Promise<void> {
    await this.app.press('Save');
    await expect(this.saved).toContainText('saved');
  }

  /** Fills in the open editor. */
  async write({customer, lines, paidInto}: Sale): Promise<void> {
    if (customer) {
      await this.app.pick('Customer', customer);
    }
    for (const line of lines) {
      await this.addLine(line);
    }
    if (paidInto) {
      await this.app.choose('Payment', paidInto);
    }
  }

  /** Writes and saves a ticket from anywhere in the app, and ends on the Sales list. */
  async sell(sale: Sale): Promise<void> {
    await this.newTicket();
    await this.write(sale);
    await this.save();
    await this.app.back();
  }
}
