import {palettes, tintOf} from '../src/theme/tokens';

// WCAG 2's relative luminance and contrast ratio.
const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((total, weight, at) => {
    const value = parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
    return (
      total +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

function contrast(ink, ground) {
  const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const pairs = [
  ...Object.entries(tintOf).flatMap(([tone, tint]) =>
    ['page', 'card', 'dialog', 'selected', tint].map(ground => [tone, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onHeader', 'header'],
];

test.each(Object.entries(palettes))(
  'all %s text stands out from its ground at 4.5:1',
  (_, colors) => {
    expect(
      pairs.filter(
        ([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5,
      ),
    ).toEqual([]);
  },
);
