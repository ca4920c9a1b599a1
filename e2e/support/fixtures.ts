import {test as base, expect, type BrowserContext} from '@playwright/test';
import {startStandIn, type SignedIn, type StandIn} from '@steelyard/dev';
import type {Role} from '@steelyard/ledger';
import {App} from '../pages/App';
import {SignInPage} from '../pages/SignInPage';
import {webDir} from './browser';
import {TestStall} from './TestStall';

interface Fixtures {
  /** What any page threw, or did against the Content-Security-Policy. One fails the test. */
  pageFaults: string[];
  /** The app in `page`, not yet opened. */
  app: App;
  stall: TestStall;
  /** The app in `page`, with the owner signed in to `stall`. */
  owner: App;
  /** Another device, which has not opened the app yet. */
  newDevice: () => Promise<App>;
  /** Signs someone in to `stall` on another device. */
  deviceOf: (person: SignedIn) => Promise<App>;
  /** Hires someone with these roles, and signs them in on their own device. */
  member: (...roles: Role[]) => Promise<App>;
}

async function prepare(
  context: BrowserContext,
  server: StandIn,
  faults: string[],
) {
  await context.setExtraHTTPHeaders({
    'x-forwarded-for': server.client().address,
  });
  context.on('weberror', thrown =>
    faults.push(thrown.error().stack ?? String(thrown.error())),
  );
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', event =>
      reportError(
        new Error(
          `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
        ),
      ),
    ),
  );
}

export const test = base.extend<Fixtures, {server: StandIn}>({
  server: [
    async ({}, provide) => {
      const server = await startStandIn({webDir});
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],
  baseURL: ({server}, provide) => provide(server.url),
  pageFaults: async ({}, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  context: async ({context, server, pageFaults}, provide) => {
    await prepare(context, server, pageFaults);
    await provide(context);
    server.switches.clear();
    server.clock.reset();
  },
  app: ({page}, provide) => provide(new App(page)),
  stall: async ({server}, provide) => provide(await TestStall.open(server)),
  owner: async ({app, server, stall}, provide) => {
    await new SignInPage(app, server).enter(stall.owner.user.email, stall.name);
    await provide(app);
  },
  newDevice: async ({browser, server, pageFaults}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepare(context, server, pageFaults);
      return new App(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
  deviceOf: ({newDevice, server, stall}, provide) =>
    provide(async ({user}) => {
      const app = await newDevice();
      await new SignInPage(app, server).enter(user.email, stall.name);
      return app;
    }),
  member: ({stall, deviceOf}, provide) =>
    provide(async (...roles) => deviceOf(await stall.hire(...roles))),
});

export {expect};
