/** What decides which trading day a moment falls on. */
export interface Calendar {
  timeZone: string;
  /** Local time, such as "20:00". */
  dayStartsAt: string;
}

const minuteMs = 60_000;
export const dayMs = 24 * 60 * minuteMs;

const formats = new Map<string, Intl.DateTimeFormat>();

const newFormat = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

export function isTimeZone(name: string): boolean {
  try {
    newFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** How far the zone's clocks are ahead of UTC at that moment. */
function offsetMs(epochMs: number, timeZone: string): number {
  const format = formats.get(timeZone) ?? newFormat(timeZone);
  formats.set(timeZone, format);
  const [month = 1, day, year = 0, hour = 0, minute] = (
    format.format(epochMs).match(/\d+/g) ?? []
  ).map(Number);
  const wallMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallMs - Math.floor(epochMs / minuteMs) * minuteMs;
}

export const toMoment = (epochMs: number): string =>
  new Date(epochMs).toISOString();

export const addDays = (day: string, count: number): string =>
  toMoment(Date.parse(day) + count * dayMs).slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

/** The date ("2027-01-07") and time ("03:30") on the stall's own clock. */
export function wallClock(
  moment: string,
  timeZone: string,
): {date: string; time: string} {
  const epochMs = Date.parse(moment);
  const local = toMoment(epochMs + offsetMs(epochMs, timeZone));
  return {date: local.slice(0, 10), time: local.slice(11, 16)};
}

/** The first moment at which the stall's clock shows this date and time, or later. */
export function momentAt(date: string, time: string, timeZone: string): string {
  const wallMs = Date.parse(`${date}T${time}Z`);
  // The two differ only around a change of daylight saving time.
  const candidates = [-dayMs, dayMs]
    .map(shiftMs => wallMs - offsetMs(wallMs + shiftMs, timeZone))
    .filter(epochMs => epochMs + offsetMs(epochMs, timeZone) >= wallMs);
  return toMoment(Math.min(...candidates));
}

/** A day that starts at noon or later bears the date on which it ends. */
const datesAhead = ({dayStartsAt}: Calendar) =>
  dayStartsAt >= '12:00' ? 1 : 0;

export function dayOf(moment: string, calendar: Calendar): string {
  const {date} = wallClock(moment, calendar.timeZone);
  // By the moment, not the time shown: clocks that go back show an hour twice.
  const start = momentAt(date, calendar.dayStartsAt, calendar.timeZone);
  const startedYesterday = Date.parse(moment) < Date.parse(start) ? 1 : 0;
  return addDays(date, datesAhead(calendar) - startedYesterday);
}

/** The last millisecond of a trading day. */
export function endOfDay(day: string, calendar: Calendar): string {
  const date = addDays(day, 1 - datesAhead(calendar));
  const next = momentAt(date, calendar.dayStartsAt, calendar.timeZone);
  return toMoment(Date.parse(next) - 1);
}

/** The moment that a settlement counts: when it is closed, or its day's end if earlier. */
export function countMoment(
  day: string,
  closedAt: string,
  calendar: Calendar,
): string {
  const end = endOfDay(day, calendar);
  return closedAt < end ? closedAt : end;
}

/** Openings stand here in the books, before every record that can be dated. */
export const beginning = {day: '1999-01-01', at: '1999-01-01T00:00:00.000Z'};
