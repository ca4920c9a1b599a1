// The steelyard of the app's icon, on the 108-unit square of Android's adaptive icons.
// It keeps within the circle of 66 units that no launcher crops.

const blue = '#1976d2';
const white = '#ffffff';
const brass = '#ffc94d';

const circle = (x, y, r) =>
  `M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0z`;
const graduations = [53, 58, 63, 68, 78].map(x => circle(x, 43, 0.75));

const parts = {
  ring: {d: circle(46, 31.5, 3.5), stroke: white, width: 2},
  cords: {
    d: 'M46,35V42M36.5,44V49M27.5,66.5L36.5,49L45.5,66.5M73,44V54',
    stroke: white,
    width: 1.5,
  },
  beam: {
    d: `M29.5,40.5L80.5,41.25a1.75,1.75 0 0 1 0,3.5L29.5,45.5a2.5,2.5 0 0 1 0,-5z${graduations.join('')}`,
    fill: white,
  },
  pan: {
    d: 'M25.5,66H47.5c-1,5 -5.5,7.5 -11,7.5s-10,-2.5 -11,-7.5z',
    fill: white,
  },
  poise: {
    d: 'M71,53.5a2,2 0 0 1 4,0v1c3,1 4,5 4.5,10q0.1,1.5 -1.5,1.5H68q-1.6,0 -1.5,-1.5c0.5,-5 1.5,-9 4.5,-10z',
    fill: brass,
  },
};

/** `side` is how many units show, and `rounding` the corners' share of it. */
export function iconSvg({side = 74, rounding = 0}) {
  const edge = (108 - side) / 2;
  const paths = Object.values(parts).map(({d, fill, stroke, width}) =>
    fill
      ? `<path d="${d}" fill="${fill}" fill-rule="evenodd"/>`
      : `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${edge} ${edge} ${side} ${side}">
  <rect x="${edge}" y="${edge}" width="${side}" height="${side}" rx="${side * rounding}" fill="${blue}"/>
  ${paths.join('\n  ')}
</svg>
`;
}

/** The steelyard alone, as an Android vector drawable. */
export function markDrawable() {
  const paths = Object.values(parts).map(({d, fill, stroke, width}) =>
    fill
      ? `<path android:pathData="${d}" android:fillColor="${fill}" android:fillType="evenOdd" />`
      : `<path android:pathData="${d}" android:strokeColor="${stroke}" android:strokeWidth="${width}" />`,
  );
  return `<!-- Written by scripts/render-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    ${paths.join('\n    ')}
</vector>
`;
}
