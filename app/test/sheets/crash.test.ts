import {AxiosError} from 'axios';
import {inspect} from 'util';

const secrets = [
  '老王',
  'Wang',
  '1,234.50',
  '123450',
  'li@example.com',
  'tok3n',
];
const told = secrets.join(' ');
const stallId = '0b0e6f0e-5a0c-4b56-9d0a-3f6c1f1d2a77';

/** A release build, with a Crashlytics that keeps all it is given. */
function startApp({hasFirebase = true} = {}) {
  const sent = [];
  let handler;
  jest.resetModules();
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: {get: () => (hasFirebase ? {} : null)},
  }));
  jest.doMock('@react-native-firebase/crashlytics', () => {
    if (!hasFirebase) {
      throw new Error('Firebase is not linked');
    }
    return {
      // As the real one does, it takes over uncaught errors when first asked for.
      getCrashlytics: () => (handler ??= error => sent.push(error)),
      recordError: (_, error) => sent.push(error),
      setAttribute: (_, name, value) => sent.push({[name]: value}),
    };
  });
  global.__DEV__ = false;
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: next => (handler = next),
  };
  const crash = jest.requireActual('../../src/services/crash');
  crash.startCrashReports();
  return {...crash, sent, throwUncaught: error => handler(error, true)};
}

const request = {
  url: '/contacts?q=Wang',
  headers: {Authorization: 'Bearer tok3n'},
  data: '{"email":"li@example.com","amountCents":123450}',
};

test.each([
  ['a message', new TypeError(told)],
  [
    'a message that looks like a stack',
    new Error('x\n    at Wang (tok3n:1:2)'),
  ],
  ['a cause', new Error('Failed', {cause: new Error(told)})],
  ['a name or code', Object.assign(new Error(), {name: 'Wang', code: 'tok3n'})],
  [
    'an axios error',
    new AxiosError(told, 'ERR_BAD_RESPONSE', request, request, {data: told}),
  ],
  ['a thrown text', told],
  ['a thrown object', {message: told, stack: told}],
])('no name, amount, email or token leaves the phone in %s', (_, thrown) => {
  const {reportError, throwUncaught, sent} = startApp();
  reportError(thrown);
  throwUncaught(thrown);
  expect(sent).toEqual([expect.any(Error), expect.any(Error)]);
  const everything = inspect(sent, {depth: null, showHidden: true});
  expect(secrets.filter(secret => everything.includes(secret))).toEqual([]);
});

test('a report tells the stall, the kind of error and where it happened', () => {
  const {reportError, setCrashStall, sent} = startApp();
  const error = new TypeError(told);
  error.stack = `TypeError: ${told}\n    at save (address at /data/app/index.android.bundle:1:4821)`;
  setCrashStall(stallId);
  reportError(error);
  expect(sent[0]).toEqual({stallId});
  expect(sent[1].stack).toBe(
    'TypeError: TypeError\n    at save (index.android.bundle:1:4821)',
  );
});

test("the app starts and carries on without Firebase's config files", () => {
  const {reportError, setCrashStall, sent} = startApp({hasFirebase: false});
  setCrashStall(stallId);
  reportError(new Error('Failed'));
  expect(sent).toEqual([]);
});
