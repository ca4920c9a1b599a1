import type {Download, Locator} from '@playwright/test';
import type {App} from './App';

/** A contact's or a fund account's statement. An account of sales is shared the same way. */
export class StatementPage {
  /** The sheet in the preview, whose name is its text. A long one comes in several strips. */
  readonly sheet: Locator;
  /** Newest first. */
  readonly lines: Locator;

  constructor(private readonly app: App) {
    this.sheet = app.dialog.getByRole('img').first();
    this.lines = app.row(/[+-][\d,]+\.\d\d/);
  }

  async showDays(quickRange: string): Promise<void> {
    await this.app.press(/^(All days|Today|Yesterday|.* – .*)$/);
    await this.app.press(quickRange);
  }

  /** From the preview. */
  saveImage(): Promise<Download> {
    return this.app.download('Save image');
  }

  saveSpreadsheet(): Promise<Download> {
    return this.app.download('Spreadsheet');
  }
}
