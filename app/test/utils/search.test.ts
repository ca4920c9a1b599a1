import {loadSpeller, recentFirst, search} from '../../src/utils/search';

const rows = [
  {name: '大白菜'},
  {name: '白菜'},
  {name: '菠菜'},
  {name: '绿豆芽'},
  {name: '曾老板', phone: '138-0013-8000'},
  {name: '3号摊 老王'},
  {name: 'Green Grocer'},
];

test.each([
  ['bc', ['白菜', '菠菜', '大白菜']],
  ['baic', ['白菜', '大白菜']],
  ['ＢＯ cai', ['菠菜']],
  ['白c', ['白菜', '大白菜']],
  ['lvd', ['绿豆芽']],
  ['zlb', ['曾老板']],
  ['clb', ['曾老板']],
  ['00138', ['曾老板']],
  ['3htlw', ['3号摊 老王']],
  ['n gro', ['Green Grocer']],
  ['.*', []],
])('typing "%s" finds %j', async (typed, names) => {
  const found = search(rows, typed, await loadSpeller());
  expect(found.map(row => row.name)).toEqual(names);
});

test('names are found before the pinyin dictionary has arrived', () => {
  expect(search(rows, '老王')).toEqual([{name: '3号摊 老王'}]);
});

test('whoever traded last is offered first', () => {
  const customers = [
    {name: 'never'},
    {name: 'Monday', lastTradedAt: '2027-01-04T00:00:00.000Z'},
    {name: 'Tuesday', lastTradedAt: '2027-01-05T00:00:00.000Z'},
  ];
  expect(recentFirst(customers).map(row => row.name)).toEqual([
    'Tuesday',
    'Monday',
    'never',
  ]);
});
