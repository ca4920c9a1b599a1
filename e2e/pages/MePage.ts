import type {Locator} from '@playwright/test';
import type {App} from './App';

/** The Me tab, and the reports and settings that it leads to. */
export class MePage {
  /** The open report's charts, once they are drawn. */
  readonly charts: Locator;

  constructor(private readonly app: App) {
    this.charts = app.screen
      .getByRole('img', {name: /^Chart: /})
      .filter({has: app.page.locator('svg')});
  }

  async open(row: string): Promise<void> {
    await this.app.openTab('Me');
    await this.app.row(row).click();
  }
}
