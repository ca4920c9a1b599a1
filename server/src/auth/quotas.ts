import {codeRules, dayMs} from '@steelyard/ledger';
import type {Request} from 'express';
import ipaddr from 'ipaddr.js';
import type {Quota} from './throttle';

export const minuteMs = 60_000;

// Longest window first, so that a refusal names the longest wait.
const quotasOf =
  (of: string, ...windows: [most: number, windowMs: number][]) =>
  (whose: string): Quota[] =>
    windows.map(([most, windowMs]) => ({
      key: `${of}/${windowMs}/${whose}`,
      most,
      windowMs,
      of,
    }));

/** A sign-in that succeeds is refunded, so a whole market can share one router. */
export const quotas = {
  codesToEmail: quotasOf(
    'codes for this email',
    [30, dayMs],
    [1, codeRules.resendSeconds * 1000],
  ),
  codesFromNetwork: quotasOf(
    'unused codes from this network',
    [2_000, dayMs],
    [150, 10 * minuteMs],
  ),
  wrongCodes: quotasOf('wrong codes', [20, dayMs], [5, 10 * minuteMs]),
  wrongPasswords: quotasOf('wrong passwords', [50, dayMs], [10, 10 * minuteMs]),
  failuresFromNetwork: quotasOf(
    'failed sign-ins from this network',
    [2_000, dayMs],
    [150, 10 * minuteMs],
  ),
  passwordChanges: quotasOf('changes of password', [20, 10 * minuteMs]),
  invites: quotasOf('invites', [50, dayMs]),
};

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
export function networkOf({ip = ''}: Request): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
