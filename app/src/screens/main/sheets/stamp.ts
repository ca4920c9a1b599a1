import {wallClock} from '@steelyard/ledger';

/** A moment in full, on the stall's clock: paper outlives "Today". */
export function stamp(moment: string, timeZone: string): string {
  const {date, time} = wallClock(moment, timeZone);
  return `${date} ${time}`;
}
