import {ok, seedSample, startStandIn} from '@steelyard/dev';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Provider} from 'react-redux';
import {printerDriver} from '../../../dev/src/printer';
import App from '../../App';
import {guarded} from '../../src/navigation/guarded';
import {TabBar} from '../../src/navigation/TabBar';
import {stackOf, tabs} from '../../src/navigation/tabs';
import {preloadSheets} from '../../src/screens/main/sheets';
import {setPrinterDriver} from '../../src/services/printer';
import {Phone} from '../store/support/Phone';

const compilingMs = 600_000;
const phoneWindow = {width: 390, height: 844, scale: 3, fontScale: 1};

export const nativeViews = (matches: (view) => unknown) =>
  screen.UNSAFE_root.findAll(
    view => typeof view.type === 'string' && matches(view),
  );

const measured = new WeakSet();

/** Jest lays nothing out, and tiles, charts and sheets are drawn only once they know their width. */
function measure() {
  const views = nativeViews(
    view => view.type === 'View' && view.props.onLayout && !measured.has(view),
  );
  const layout = {x: 0, y: 0, width: phoneWindow.width, height: 100};
  for (const view of views) {
    measured.add(view);
    view.props.onLayout({nativeEvent: {layout}, persist() {}});
  }
  return views.length;
}

/** Waits until all is read from the server, loaded and laid out. */
export const settled = () =>
  waitFor(() => {
    const {reads} = screen.UNSAFE_getByType(Provider).props.store.getState();
    const unfinished =
      Object.values(reads.queries).some(({status}) => status === 'pending') ||
      measure() > 0 ||
      nativeViews(({type}) => type === 'ActivityIndicator').length > 0;
    expect(unfinished).toBe(false);
  });

/** The real server with a small sample stall, for one test file, and its owner's phone. */
export function samplePhone() {
  let server;
  let sample;
  let device;
  const inStall = (path: string) => `/stalls/${sample.stall.id}${path}`;

  // With a cold cache, Babel would use up the patience of whichever test first needs a script.
  beforeAll(
    () =>
      Promise.all([
        ...Object.values(guarded).map(page => page.preload()),
        import('../../src/screens/main/reports/charts/Drawing'),
        preloadSheets(),
      ]),
    compilingMs,
  );
  beforeAll(async () => {
    Dimensions.set({window: phoneWindow, screen: phoneWindow});
    setPrinterDriver(printerDriver);
    server = await startStandIn();
    sample = await seedSample(server, {
      days: 2,
      customers: 4,
      lots: 6,
      ticketsPerDay: 5,
      language: 'en',
    });
    const phone = new Phone(server);
    const {email, password} = sample.logins.find(({role}) => role === 'owner');
    await phone.start();
    await phone.do.signIn({email, password});
    await phone.open(sample.stall.id);
    await phone.engine.stop();
    device = phone.device;
  });
  afterAll(() => server.stop());

  return {
    get: path => ok(sample.staff.owner.get(inStall(path))),
    post: (path, body) => ok(sample.staff.owner.post(inStall(path), body)),

    /** Starts the app, and goes to a tab, or to a page from Home. */
    async open(name, params?) {
      render(<App device={device} />);
      const bar = await waitFor(() => screen.UNSAFE_getByType(TabBar));
      const stack = stackOf(name in tabs ? name : 'Home');
      await act(async () =>
        bar.props.navigation.navigate(stack, {screen: name, params}),
      );
      await settled();
    },
  };
}
