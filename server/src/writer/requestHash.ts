import {hash} from 'node:crypto';

const isBlank = (value: unknown) =>
  value === null ||
  value === false ||
  (Array.isArray(value) && value.length === 0);

// Sorted, and without blank fields, so that a later release which adds an optional
// field still knows a request that a device sends again.
function canonical(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(canonical);
  }
  const fields = value as Record<string, unknown>;
  const sorted: typeof fields = {};
  for (const key of Object.keys(fields).sort()) {
    if (!isBlank(fields[key])) {
      sorted[key] = canonical(fields[key]);
    }
  }
  return sorted;
}

/** Tells a parsed request that is sent again from another with the same id. */
export const requestHash = (request: unknown): string =>
  hash('sha256', JSON.stringify(canonical(request)), 'base64url').slice(0, 22);
