import fc from 'fast-check';
import {
  addDays,
  countMoment,
  dayOf,
  daysBetween,
  endOfDay,
  isTimeZone,
  momentAt,
  toMoment,
  wallClock,
} from '../src';
import {holds} from './seeded';

const shanghai = dayStartsAt => ({timeZone: 'Asia/Shanghai', dayStartsAt});
const after = (moment, ms) => toMoment(Date.parse(moment) + ms);

test.each([
  ['00:00', '2027-01-06T23:30:00Z', '2027-01-07'],
  ['00:00', '2027-01-06T23:59:59.999+08:00', '2027-01-06'],
  ['00:00', '2027-01-07T00:00:00+08:00', '2027-01-07'],
  ['04:00', '2027-01-07T03:59:59+08:00', '2027-01-06'],
  ['11:59', '2027-01-07T13:00:00+08:00', '2027-01-07'],
  ['12:00', '2027-01-07T13:00:00+08:00', '2027-01-08'],
  ['20:00', '2027-01-06T19:59:59+08:00', '2027-01-06'],
  ['20:00', '2027-01-06T20:00:00+08:00', '2027-01-07'],
  ['20:00', '2026-12-31T21:00:00+08:00', '2027-01-01'],
])('where the day starts at %s, %s falls on %s', (start, moment, day) => {
  expect(dayOf(moment, shanghai(start))).toBe(day);
});

test('days are counted over month ends and leap years', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2028-02-01', '2028-03-01')).toBe(29);
});

test('a zone that is not a whole hour from UTC has its own clock', () => {
  expect(wallClock('2027-01-06T18:15:00Z', 'Asia/Kathmandu')).toEqual({
    date: '2027-01-07',
    time: '00:00',
  });
});

test('a time zone must be a real one', () => {
  expect(['Asia/Urumqi', 'Asia/Beijing', ''].map(isTimeZone)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a settlement counts when it is closed, or at the end of its day', () => {
  const closedAt = '2027-01-07T02:00:00.000Z';
  expect(countMoment('2027-01-07', closedAt, shanghai('00:00'))).toBe(closedAt);
  expect(countMoment('2027-01-06', closedAt, shanghai('20:00'))).toBe(
    '2027-01-06T11:59:59.999Z',
  );
});

describe('daylight saving time', () => {
  const newYork = {timeZone: 'America/New_York', dayStartsAt: '00:00'};
  const hoursIn = day =>
    (Date.parse(endOfDay(day, newYork)) -
      Date.parse(endOfDay(addDays(day, -1), newYork))) /
    3_600_000;

  test('makes one day of 23 hours and one of 25', () => {
    expect(['2027-03-14', '2027-07-01', '2027-11-07'].map(hoursIn)).toEqual([
      23, 24, 25,
    ]);
  });

  test('a time that comes twice means its first coming', () => {
    expect(momentAt('2027-11-07', '01:30', newYork.timeZone)).toBe(
      '2027-11-07T05:30:00.000Z',
    );
  });

  // Havana and Santiago change at midnight, and Lord Howe by half an hour.
  const aroundAChange = fc
    .tuple(
      fc.constantFrom(
        ['America/New_York', '2026-03-08T07:00Z'],
        ['America/New_York', '2026-11-01T06:00Z'],
        ['America/Havana', '2026-03-08T05:00Z'],
        ['America/Havana', '2026-11-01T05:00Z'],
        ['America/Santiago', '2026-04-05T03:00Z'],
        ['America/Santiago', '2026-09-06T04:00Z'],
        ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
        ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
      ),
      fc.constantFrom('00:00', '00:30', '01:30', '02:30', '20:00', '23:30'),
      fc.integer({min: -24, max: 24}),
    )
    .map(([[timeZone, change], dayStartsAt, steps]) => ({
      calendar: {timeZone, dayStartsAt},
      moment: after(change, steps * 300_000),
    }));

  test('every moment still lies between the start and the end of its day', () => {
    holds(
      fc.property(aroundAChange, ({calendar, moment}) => {
        const day = dayOf(moment, calendar);
        return (
          endOfDay(addDays(day, -1), calendar) < moment &&
          moment <= endOfDay(day, calendar)
        );
      }),
      2_000,
    );
  });
});
