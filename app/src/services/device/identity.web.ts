// In order: a browser also names those that it descends from.
const browsers = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const systems = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Windows: 'Windows',
  Macintosh: 'Mac',
  Linux: 'Linux',
};

const firstNamed = (names: Record<string, string>) =>
  Object.entries(names).find(([mark]) =>
    navigator.userAgent.includes(mark),
  )?.[1];

export const identity = {
  name: [firstNamed(browsers) ?? 'Web', firstNamed(systems)]
    .filter(Boolean)
    .join(' · '),
  serverUrl: window.location.origin,
};
