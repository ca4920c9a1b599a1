import {expect, type Locator} from '@playwright/test';
import type {App} from './App';

/** What the pages of all records share. Truckloads, statements and reports show their facts the same way. */
export class RecordPage {
  constructor(private readonly app: App) {}

  /** The value that stands beside a label. */
  fact(label: string): Locator {
    return this.app.screen
      .getByText(label, {exact: true})
      .filter({visible: true})
      .locator('xpath=following-sibling::*[1]');
  }

  /** `answer` deals with whatever else the dialog asks. */
  async void(reason: string, answer?: () => Promise<void>): Promise<void> {
    await this.app.press('Void');
    await this.app.fill({Reason: reason});
    await answer?.();
    await this.app.press('Void');
    await expect(this.app.text(/^Voided by/)).toContainText(reason);
  }
}
