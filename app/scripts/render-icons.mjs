// Renders the icon at every size that Android, iOS and browsers ask for.
import {execSync} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {chromium} from '@playwright/test';
import {iconSvg, markDrawable} from './icons/mark.mjs';

const inApp = path => fileURLToPath(new URL(`../${path}`, import.meta.url));
const android = 'android/app/src/main/res';
const ios = 'ios/Steelyard/Images.xcassets';

const square = iconSvg({});
const rounded = iconSvg({rounding: 0.25});
const densities = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

const pictures = [
  ['public/apple-touch-icon.png', 180, square],
  ['public/icon-192.png', 192, rounded],
  ['public/icon-512.png', 512, rounded],
  ['public/icon-maskable-512.png', 512, iconSvg({side: 84})],
  ['src/assets/logo.png', 288, rounded],
  [`${ios}/AppIcon.appiconset/icon.png`, 1024, square],
  [`${ios}/LaunchMark.imageset/mark.png`, 480, square],
  ...Object.entries(densities).map(([density, pixels]) => [
    `${android}/mipmap-${density}/ic_launcher.png`,
    pixels,
    rounded,
  ]),
];

await writeFile(inApp('public/favicon.svg'), rounded);
await writeFile(inApp(`${android}/drawable/mark.xml`), markDrawable());

const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
});
const page = await browser.newPage();
for (const [path, pixels, svg] of pictures) {
  await page.setViewportSize({width: pixels, height: pixels});
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({path: inApp(path), omitBackground: svg === rounded});
}
await browser.close();
