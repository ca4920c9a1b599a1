import {createContext, runInContext} from 'node:vm';

/** These need the real native side, or are loaded only once it is known to be there. */
const needsPhone = /node_modules\/(react-native|@react-native-firebase)\//;

const screen = {width: 360, height: 780, scale: 3, fontScale: 1};
const constants = {
  Dimensions: {window: screen, screen},
  reactNativeVersion: {major: 0, minor: 86, patch: 0},
  scriptURL: '',
  settings: {},
};

/** A native module that has every method, and never answers. */
const silentModule = () =>
  new Proxy(
    {getConstants: () => constants},
    {get: (known, name) => known[name] ?? (() => new Promise(() => {}))},
  );

/**
 * Runs each module of a Metro bundle where, as in Hermes, there is no TextDecoder,
 * Buffer or DOM. It returns those that throw as they load.
 */
export function modulesThatThrow(bundle, sources) {
  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __turboModuleProxy: name =>
      /FeatureFlags|RNFB/.test(name) ? null : silentModule(),
    nativeModuleProxy: {},
    nativeFabricUIManager: silentModule(),
    __nativeComponentRegistry__hasComponent: () => true,
    setTimeout() {},
    clearTimeout() {},
    setInterval() {},
    clearInterval() {},
    requestAnimationFrame() {},
    cancelAnimationFrame() {},
  });
  runInContext(bundle, context);

  // Metro writes a module a line, in the order of the source map, after its polyfills.
  const ids = [...bundle.matchAll(/\},(\d+),(?:\[[\d,nul]*\]|\{.*\})\);$/gm)];
  const named = sources.slice(-ids.length);
  context.ErrorUtils.setGlobalHandler(error => {
    throw error;
  });
  return named.flatMap((source, index) => {
    try {
      if (!needsPhone.test(source)) {
        context.__r(Number(ids[index][1]));
      }
      return [];
    } catch (error) {
      return [`${source}: ${error}`];
    }
  });
}
