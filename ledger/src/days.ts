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

const knownStarts = new Map<string, {startMs: number; day: string}>();
const mostKnownStarts = 1_000;

/** The trading day that starts on a date. Remembered, since asking a time zone is slow. */
function dayStarting(dateMs: number, calendar: Calendar) {
  const {dayStartsAt, timeZone} = calendar;
  const key = `${dateMs / dayMs} ${dayStartsAt} ${timeZone}`;
  if (!knownStarts.has(key)) {
    if (knownStarts.size === mostKnownStarts) {
      knownStarts.clear();
    }
    const date = toMoment(dateMs).split('T')[0]!;
    knownStarts.set(key, {
      startMs: Date.parse(momentAt(date, dayStartsAt, timeZone)),
      day: addDays(date, datesAhead(calendar)),
    });
  }
  return knownStarts.get(key)!;
}

/** The last day to have started: by the moment, as clocks that go back show an hour twice. */
export function dayOf(moment: string, calendar: Calendar): string {
  const epochMs = Date.parse(moment);
  // No zone is a whole day ahead of UTC.
  for (let dateMs = Math.ceil(epochMs / dayMs) * dayMs; ; dateMs -= dayMs) {
    const {startMs, day} = dayStarting(dateMs, calendar);
    if (startMs <= epochMs) {
      return day;
    }
  }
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
