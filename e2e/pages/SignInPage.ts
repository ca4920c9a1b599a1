import assert from 'node:assert';
import type {Locator} from '@playwright/test';
import type {StandIn} from '@steelyard/dev';
import type {App} from './App';

/** Sign-in and the Stall picker, in either language. */
export class SignInPage {
  constructor(
    private readonly app: App,
    private readonly server: StandIn,
  ) {}

  /** Gives the code that arrived by SMTP. */
  async askForCode(email: string): Promise<string> {
    await this.app.field(/^(Email|邮箱)$/).fill(email);
    await this.app.press(/^(Send code|发送验证码)$/);
    await this.codeBoxes.waitFor();
    return this.mailedCode(email);
  }

  mailedCode(email: string): string {
    const code = this.server.mail.codeFor(email);
    assert(code, `No code was mailed to ${email}.`);
    return code;
  }

  get codeBoxes() {
    return this.app.field(/^(Code|验证码)$/);
  }

  async signIn(email: string): Promise<void> {
    await this.codeBoxes.fill(await this.askForCode(email));
  }

  stall(name: string): Locator {
    return this.app.screen.getByText(name, {exact: true});
  }

  async openStall(name: string): Promise<void> {
    await this.stall(name).click();
    await this.app.tabs.first().waitFor();
  }

  /** From a new browser to a stall's Home. */
  async enter(email: string, stallName: string): Promise<void> {
    await this.app.page.goto(this.server.url);
    await this.signIn(email);
    await this.openStall(stallName);
  }

  async createStall(name: string, city: string): Promise<void> {
    await this.app.press('New stall');
    await this.app.fill({'Stall name': name, 'City (optional)': city});
    await this.app.press('Create stall');
    await this.app.button(`${name}, switch stall`).waitFor();
  }
}
