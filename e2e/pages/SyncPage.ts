import {expect} from '@playwright/test';
import type {App} from './App';

/** The top bar's marker, and the Pending sync screen that it leads to. */
export class SyncPage {
  constructor(private readonly app: App) {}

  /** On a computer it stays in sight beside an open page. */
  marker(state: string) {
    return this.app.page.getByRole('button', {name: `Sync: ${state}`});
  }

  async expectState(state: string): Promise<void> {
    await expect(this.marker(state)).toBeVisible({timeout: 40_000});
  }

  async open(state: string): Promise<void> {
    await this.marker(state).click();
  }
}
