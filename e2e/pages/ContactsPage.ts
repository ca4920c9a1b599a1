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

  /** Through the browser's own input, so that it could take the swipe for a scroll. */
  async swipeLeft(row: Locator): Promise<void> {
    const {page} = this.app;
    const box = (await row.boundingBox())!;
    const input = await page.context().newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove', leftPx: number) =>
      input.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          {x: box.x + box.width - leftPx, y: box.y + box.height / 2},
        ],
      });
    await touch('touchStart', 40);
    for (const leftPx of [70, 100, 130, 160, 190]) {
      await touch('touchMove', leftPx);
    }
    // The thumb rests before it lifts. After a fling, the browser would spend the next tap on stopping it.
    await page.waitForTimeout(200);
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await input.detach();
  }
}
