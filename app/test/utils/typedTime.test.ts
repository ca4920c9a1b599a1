import {typedTime} from '../../src/utils/typedTime';

test.each([
  ['3:30', '03:30'],
  ['330', '03:30'],
  ['2015', '20:15'],
  ['３：３０', '03:30'],
  ['3。30', '03:30'],
  ['20', '20:00'],
  ['24:00', undefined],
  ['3:5', undefined],
  ['', undefined],
])('the time typed as "%s" is %s', (typed, time) => {
  expect(typedTime.safeParse(typed).data).toBe(time);
});
