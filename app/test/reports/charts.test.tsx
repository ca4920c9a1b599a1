import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Path, Text} from 'react-native-svg';
import '../../src/locales';
import {Chart} from '../../src/screens/main/reports/charts/Chart';
// Loaded ahead, since compiling ECharts with a cold cache outlasts any wait.
import '../../src/screens/main/reports/charts/Drawing';
import {seriesColors} from '../../src/theme';

// ECharts has asked for one more frame, which must not come after Jest has cleared up.
afterAll(() => new Promise(requestAnimationFrame));

const days = ['6 Jan', '7 Jan'];
const names = ['__proto__', '<b>{a|b}'];

async function draw(shape, labels) {
  render(
    <Chart
      title="Sales"
      figures={{shape, labels, series: [{name: 'Sold', cents: [6000, 4000]}]}}
    />,
  );
  fireEvent(
    screen
      .getByRole('img', {name: 'Chart: Sales'})
      .find(node => node.props.onLayout),
    'layout',
    {nativeEvent: {layout: {width: 300}}},
  );
  const paths = await waitFor(() => screen.UNSAFE_getAllByType(Path));
  return paths
    .map(path => path.props.fill)
    .filter(fill => seriesColors.light.includes(fill));
}

test.each(['bars', 'stacked'])(
  'a phone draws days as %s through react-native-svg',
  async shape => {
    expect(await draw(shape, days)).toHaveLength(2);
    expect(
      screen.UNSAFE_getAllByType(Text).map(text => text.props.children),
    ).toEqual(expect.arrayContaining(days));
  },
);

test.each(['rows', 'donut'])(
  'any name stays text in a chart of %s',
  async shape => {
    expect(await draw(shape, names)).toHaveLength(2);
    names.forEach(name => expect(screen.getByText(name)).toBeVisible());
    expect(Object.keys(Object.prototype)).toEqual([]);
  },
);

test('a donut’s slices take the colours of its legend', async () => {
  expect(await draw('donut', names)).toEqual(seriesColors.light.slice(0, 2));
});
