import {MePage} from '../pages/MePage';
import {consignPears} from '../support/consignPears';
import {expect, test} from '../support/fixtures';

test('an Owner changes the stall’s settings, and what changed elsewhere meanwhile stands', async ({
  stall,
  owner,
}) => {
  const unit = (name: string) => owner.screen.getByRole('checkbox', {name});
  await new MePage(owner).open('Stall settings');
  await owner.fill({
    'Stall name': 'East Gate',
    Commission: '101',
    'Day starts at': '25',
    'Round-off limit': '5',
  });
  await owner.row('Time zone:').click();
  await owner.dialog.getByRole('searchbox').fill('Mars/Olympus');
  await owner.row('Use a typed zone').click();
  await expect(owner.text('This does not look right.')).toBeVisible();
  for (const name of ['jin', 'kg', 'box', 'piece']) {
    await unit(name).click();
  }
  await owner.press('Save');
  await expect(owner.text('Keep at least one unit')).toBeVisible();
  for (const label of ['Commission', 'Day starts at']) {
    await expect(owner.field(label)).toHaveAttribute('aria-invalid', 'true');
  }
  await owner.expectAccessible();

  await stall.change('', {city: 'Jinan'});
  await owner.fill({
    Commission: '6.5',
    'Day starts at': '2000',
  });
  await owner.pick('Time zone', 'Urumqi');
  await unit('kg').click();
  await unit('box').click();
  await owner.choose('Default unit', 'box');
  await owner.choose('May staff add contacts?', 'Staff too');
  await owner.press('Save');
  await expect(owner.button('East Gate, switch stall')).toBeVisible();
  expect(await stall.read('')).toMatchObject({
    city: 'Jinan',
    commissionBps: 650,
    dayStartsAt: '20:00',
    timeZone: 'Asia/Urumqi',
    roundOffCents: 500,
    staffAddContacts: true,
    units: ['box', 'kg'],
  });

  await owner.openTab('Home');
  await owner.row('Add a product').click();
  await expect(owner.screen.getByRole('radio')).toHaveText(['box', 'kg']);
  await expect(owner.screen.getByRole('radio', {name: 'box'})).toBeChecked();
});

test('a new commission rate is offered for the open truckloads, and changes only those ticked', async ({
  stall,
  owner,
  context,
}) => {
  const ticked = await consignPears(stall, 'Monday');
  const passedOver = await consignPears(stall, 'Tuesday');
  await new MePage(owner).open('Stall settings');
  const offers = owner.screen.getByRole('checkbox', {name: 'Orchard'});
  await owner.fill({Commission: '8'});
  await expect(offers).toHaveText([/0\.00 → 40\.00/, /0\.00 → 40\.00/]);
  await offers.filter({hasText: 'Monday'}).click();
  await owner.expectAccessible();

  await context.setOffline(true);
  await owner.press('Save');
  await expect(owner.text('No connection to the server')).toBeVisible();
  await context.setOffline(false);
  await owner.press('Save');
  await expect
    .poll(() => stall.read(`/truckloads/${ticked}`))
    .toMatchObject({commissionBps: 800, dueCents: 46_000});
  expect(await stall.read(`/truckloads/${passedOver}`)).toMatchObject({
    commissionBps: 0,
    dueCents: 50_000,
  });
});

test('language and theme stay on the device, also after signing out', async ({
  owner,
  page,
}) => {
  await new MePage(owner).open('Theme');
  await owner.expectAccessible();
  await owner.choose('Theme', 'Dark');
  await owner.row('Language').click();
  await owner.choose('Language', '中文');
  await expect(owner.row('外观')).toContainText('深色');
  await owner.expectAccessible();

  await owner.press('退出登录');
  await owner.dialog.getByRole('button', {name: '退出登录'}).click();
  await expect(owner.field('邮箱')).toBeVisible();
  await page.reload();
  await expect(owner.field('邮箱')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});
