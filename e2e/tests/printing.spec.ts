import {expect, test} from '../support/fixtures';

const pointsPerMm = 72 / 25.4;

test("a computer prints a sheet alone, on one page of the paper's width", async ({
  owner,
  page,
}) => {
  await page.goto('/me/printer');
  await owner.choose('Paper width', '80 mm');
  await owner.expectAccessible();
  // The dialog can't be driven, so the page is printed to a PDF while it would be open.
  await owner.holdPrinting();
  await owner.press('Print a test page');
  const sheet = owner.printed;
  await expect(sheet).toContainText('North Stall');

  const pdf = (await page.pdf({preferCSSPageSize: true})).toString('latin1');
  const widthsMm = [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+)/g)].map(
    ([, points]) => Math.round(Number(points) / pointsPerMm),
  );
  expect(widthsMm).toEqual([80]);
  await expect(sheet).not.toBeAttached();
});
