import {expect, type Locator} from '@playwright/test';
import type {App} from './App';

export class ContactsPage {
  readonly total: Locator;
  /** Each row that shows a balance, in order. */
  readonly rows: Locator;

  constructor(private readonly app: App) {
    this.total = app.screen.getByRole('group', {name: 'Total'});
    this.rows = app.row(/Owes us|We owe|Paid ahead|Nothing owed/);
  }

  async open(segment = 'Customers'): Promise<void> {
    await this.app.openTab('Contacts', segment);
  }

  async search(text: string): Promise<void> {
    await this.app.screen.getByRole('searchbox').fill(text);
  }

  async add(segment: string, fields: Record<string, string>): Promise<void> {
    await this.open(segment);
    await this.app.press('Add');
    await this.app.fill(fields);
    await this.app.press('Save');
    await expect(this.app.button('Save')).toBeHidden();
  }

  async openStatement(name: string, segment?: string): Promise<void> {
    await this.open(segment);
    await this.search(name);
    await this.app.row(name).click();
  }

  /** By a swipe on a touch screen, and by the row's button on a computer. */
  async actOn(name: string, action: 'Archive' | 'Restore'): Promise<void> {
    const {page} = this.app;
    const row = page.getByRole('button', {name});
    if (await page.evaluate(() => navigator.maxTouchPoints > 0)) {
      await this.swipeLeft(row);
    }
    const button = page.getByRole('button', {name: action, exact: true});
    await this.app.screen
      .locator('div')
      .filter({has: row})
      .filter({has: button})
      .last()
      .locator(button)
      .click();
  }

  private async swipeLeft(row: Locator): Promise<void> {
    const box = (await row.boundingBox())!;
    const clientY = box.y + box.height / 2;
    const events = ['start', 'move', 'move', 'move', 'move', 'end'];
    for (const [step, event] of events.entries()) {
      const clientX = box.x + box.width - 40 * (step + 1);
      const changedTouches = [
        {identifier: 0, clientX, clientY, pageX: clientX, pageY: clientY},
      ];
      const touches = event === 'end' ? [] : changedTouches;
      await row.dispatchEvent(`touch${event}`, {touches, changedTouches});
    }
  }
}
