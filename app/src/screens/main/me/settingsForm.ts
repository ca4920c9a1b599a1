import {
  stallSettings,
  type Stall,
  type StallSettings,
  type Truckload,
} from '@steelyard/ledger';
import type * as z from 'zod';
import type {EntryForm} from '../../../components';
import {keysOf, typedTime} from '../../../utils';

export const settingsSchema = stallSettings
  .required()
  .extend({dayStartsAt: typedTime});

export type SettingsForm = EntryForm<
  z.input<typeof settingsSchema>,
  z.output<typeof settingsSchema>
>;

/** Only these are sent, so that what another Owner changed meanwhile stands. */
export const changedSettings = (
  before: Stall,
  after: StallSettings,
): StallSettings =>
  Object.fromEntries(
    keysOf(after)
      .filter(name => String(after[name]) !== String(before[name]))
      .map(name => [name, after[name]]),
  );

export const isOpenAtAnotherRate = (
  truckload: Truckload,
  commissionBps: number,
): boolean =>
  truckload.consignorId !== null &&
  truckload.status === 'open' &&
  truckload.commissionBps !== commissionBps;
