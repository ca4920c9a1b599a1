import type {Page} from '@playwright/test';

/** Everything that the browser keeps for the app, without the escapes of JSON kept as text. */
export const storedIn = async (page: Page) =>
  JSON.stringify(
    await page.context().storageState({indexedDB: true}),
  ).replaceAll('\\', '');
