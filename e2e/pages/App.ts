import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Download, type Locator, type Page} from '@playwright/test';

type Name = string | RegExp;

const back = /^(Back|返回)$/;

/** The frame and the shared controls, found as a screen reader finds them. Each feature's page object builds on it. */
export class App {
  /** The dialog on top. */
  readonly dialog: Locator;
  /** The page that is open, or else the tab's first screen; never the list beside a page. */
  readonly screen: Locator;
  /** What the user can act on now: the dialog if there is one, else the screen. */
  readonly front: Locator;
  readonly tabs: Locator;
  readonly toast: Locator;
  readonly printed: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog').last();
    this.screen = page.getByRole('main');
    this.front = this.screen.or(page.getByRole('dialog')).last();
    this.tabs = page.getByRole('navigation').getByRole('tab');
    this.toast = page.getByRole('status').last();
    this.printed = page.locator('#printed-sheet');
  }

  button(name: Name): Locator {
    return this.front.getByRole('button', {name, exact: true});
  }

  /** A row that can be opened, by any part of its text. */
  row(text: Name): Locator {
    return this.front.getByRole('button', {name: text});
  }

  field(label: Name): Locator {
    return this.front.getByRole('textbox', {name: label, exact: true});
  }

  /** A switch or a checkbox, by any part of its text. */
  toggle(name: Name): Locator {
    return this.front
      .getByRole('switch', {name})
      .or(this.front.getByRole('checkbox', {name}));
  }

  /** Visible text; screens further back in the stack are still in the page. */
  text(text: Name): Locator {
    return this.front.getByText(text).filter({visible: true});
  }

  async openTab(name: string, segment?: string): Promise<void> {
    // On a phone a page covers the tabs, and while the app loads there is neither.
    await expect(async () => {
      if ((await this.tabs.count()) === 0) {
        await this.button(back).click({timeout: 1_000});
      }
      await expect(this.tabs.first()).toBeVisible({timeout: 500});
    }).toPass({intervals: [0], timeout: 30_000});
    // The second tap closes what had been left open in that tab.
    const tab = this.tabs.and(this.page.getByRole('tab', {name, exact: true}));
    await tab.click();
    await tab.click();
    if (segment) {
      await this.openSegment(segment);
    }
  }

  async openSegment(name: string): Promise<void> {
    await this.screen.getByRole('tab', {name, exact: true}).click();
  }

  async press(name: Name): Promise<void> {
    await this.button(name).click();
  }

  /** Presses a button that saves a file. */
  async download(name: Name): Promise<Download> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.press(name),
    ]);
    return download;
  }

  /** The print dialog can't be driven. Without it a sheet stays in the page, as `printed`. */
  async holdPrinting(): Promise<void> {
    await this.page.evaluate(() => {
      window.print = () => {};
    });
  }

  async back(): Promise<void> {
    await this.press(back);
  }

  async fill(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.field(label).fill(value);
    }
  }

  /** Taps one of a choice field's or a filter's options. */
  async choose(label: string, option: Name): Promise<void> {
    await this.front
      .getByRole('radiogroup', {name: label, exact: true})
      .getByRole('radio', {name: option, exact: true})
      .click();
  }

  /** Opens a picker field, searches, and takes the first match. */
  async pick(label: string, name: string, within = this.front): Promise<void> {
    await within.getByRole('button', {name: `${label}:`}).click();
    await this.dialog.getByRole('searchbox').fill(name);
    await this.row(name).first().click();
  }

  async expectAccessible(): Promise<void> {
    const {violations} = await new AxeBuilder({page: this.page})
      // The app has no frames, for whose sake axe would open a second page each time.
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .analyze();
    const serious = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
    expect(serious).toEqual([]);
  }
}
