import {chromium} from '@playwright/test';
import {
  seedSample,
  startStandIn,
  type Sample,
  type StandIn,
} from '@steelyard/dev';
import type {Language, Role} from '@steelyard/ledger';
import {App} from '../pages/App';
import {SignInPage} from '../pages/SignInPage';
import {launchOptions, webDir, windowOf} from './browser';

interface View {
  width?: number;
  language?: Language;
  dark?: boolean;
  role?: Role;
}

interface Visit {
  /** A new device that has not opened the app yet. */
  device: (view?: View) => Promise<App>;
  /** A new device, signed in to the sample stall and showing Home. */
  open: (view?: View) => Promise<App>;
  sample: Sample;
  server: StandIn;
}

/** Serves the built app with the sample stall, for a script to drive and photograph. */
export async function withSample(
  visit: (given: Visit) => Promise<void>,
  size?: Parameters<typeof seedSample>[1],
): Promise<void> {
  const [server, browser] = await Promise.all([
    startStandIn({webDir}),
    chromium.launch({
      ...launchOptions,
      // Hinted letters are spaced unevenly, as on no phone.
      args: [...launchOptions.args, '--font-render-hinting=none'],
    }),
  ]);
  try {
    const sample = await seedSample(server, size);
    const device = async ({
      width = 390,
      language = 'en',
      dark = false,
    }: View = {}) => {
      const context = await browser.newContext({
        ...windowOf(width),
        baseURL: server.url,
        locale: language,
        colorScheme: dark ? 'dark' : 'light',
        serviceWorkers: 'block',
      });
      context.setDefaultTimeout(60_000);
      context.on('weberror', thrown => console.error(thrown.error()));
      context.on('console', line => {
        // The browser logs each call that is refused or finds no signal, which is no fault of the app.
        if (line.type() === 'error' && !line.location().url.includes('/api/')) {
          console.error(line.text());
        }
      });
      return new App(await context.newPage());
    };
    const open = async ({role = 'owner', ...view}: View = {}) => {
      const app = await device(view);
      await new SignInPage(app, server).enter(
        sample.staff[role].user.email,
        sample.stall.name,
      );
      return app;
    };
    await visit({device, open, sample, server});
  } finally {
    await browser.close();
    await server.stop();
  }
}
