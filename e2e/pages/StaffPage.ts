import type {App} from './App';

/** The staff list, and the form that invites someone or changes their roles. */
export class StaffPage {
  constructor(private readonly app: App) {}

  async open(): Promise<void> {
    await this.app.openTab('Contacts', 'Staff');
  }

  role(name: string) {
    return this.app.screen.getByRole('checkbox', {name});
  }

  async beginInvite(email: string, ...roles: string[]): Promise<void> {
    await this.app.press('Invite staff');
    await this.app.fill({'Their email': email});
    for (const role of roles) {
      await this.role(role).click();
    }
  }
}
