import {hash} from 'node:crypto';

const isBlank = (value: unknown) =>
  value === null ||
  value === false ||
  (Array.isArray(value) && value.length === 0);

// Sorted, and without blank fields, so that a later release which adds an optional
// field still knows a request that a device sends again.
const canonical = (_key: string, value: unknown) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value)
          .filter(([, each]) => !isBlank(each))
          .sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/** Tells a parsed request that is sent again from another with the same id. */
export const requestHash = (request: unknown): string =>
  hash('sha256', JSON.stringify(request, canonical), 'base64url').slice(0, 22);
