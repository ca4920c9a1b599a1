import {momentAt, toMoment} from '@steelyard/ledger';
import {sampleZone} from './setUp';

const hourMs = 3_600_000;
export const closingHour = 11;

export interface Morning {
  day: string;
  daysAgo: number;
  /** The moment of an hour of the timetable, such as 3.5 for 03:30. */
  at(hour: number): string;
}

/** Before closing time, today's timetable is squeezed into the hours that have passed. */
export function morningOf(day: string, daysAgo: number, now: Date): Morning {
  const midnightMs = Date.parse(momentAt(day, '00:00', sampleZone));
  const stepMs = Math.min(hourMs, (now.getTime() - midnightMs) / closingHour);
  return {day, daysAgo, at: hour => toMoment(midnightMs + hour * stepMs)};
}
