import {largest, overTime} from '../../src/screens/main/reports/charts/figures';

const sold = [
  {day: '2026-12-30', cents: 100},
  {day: '2027-01-01', cents: 20},
  {day: '2027-01-02', cents: -3},
];
const dates = {
  date: (day: string) => day.slice(5),
  month: (day: string) => day.slice(0, 7),
};
const barsOf = (from: string, to: string) =>
  overTime({from, to}, dates, sold, [['Sold', day => day.cents]]);

test('a day with no trade keeps its place in a chart', () => {
  expect(barsOf('2026-12-30', '2027-01-02')).toEqual({
    labels: ['12-30', '12-31', '01-01', '01-02'],
    series: [{name: 'Sold', cents: [100, 0, 20, -3]}],
  });
});

test('more than a quarter is charted by month', () => {
  expect(barsOf('2026-10-01', '2027-01-02')).toEqual({
    labels: ['2026-10', '2026-11', '2026-12', '2027-01'],
    series: [{name: 'Sold', cents: [0, 0, 100, 17]}],
  });
});

test('small amounts are charted as one, but a single one keeps its name', () => {
  const items = [1, -50, 2, 9].map(cents => ({name: `No. ${cents}`, cents}));
  expect(largest(items, 2, 'Others')).toEqual([
    items[1],
    items[3],
    {name: 'Others', cents: 3},
  ]);
  expect(largest(items, 3, 'Others').at(-1)).toBe(items[0]);
});
