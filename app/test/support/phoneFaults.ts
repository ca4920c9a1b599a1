import {format} from 'node:util';
import {screen} from '@testing-library/react-native';
import {i18n} from '../../src/locales';

/** Fails any test of the file in which an error is logged, as React does for one that a boundary caught. */
export function failOnLoggedErrors() {
  const logged: string[] = [];
  beforeAll(() => {
    jest.spyOn(console, 'error').mockImplementation((...parts) => {
      // A real server answers when it will, and not only inside `act`.
      if (!String(parts[0]).includes('act(...)')) {
        logged.push(format(...parts));
      }
    });
  });
  afterEach(() => expect(logged.splice(0)).toEqual([]));
}

const failures = ['crashed', 'notLoaded', 'noPermission'].map(key =>
  i18n.t(`common.${key}`),
);

function faultsOf(view, parent?): string[] {
  if (typeof view === 'string') {
    return [
      parent?.type !== 'Text' && `"${view}" stands outside a Text`,
      failures.includes(view) && view,
    ].filter(Boolean);
  }
  const swallowsTaps =
    view.type === 'RCTScrollView' && !view.props.keyboardShouldPersistTaps;
  return [
    ...(swallowsTaps ? ['A list swallows taps while the keyboard is up'] : []),
    ...(view.children ?? []).flatMap(child => faultsOf(child, view)),
  ];
}

/** What a browser forgives and a phone doesn't, and the app's own signs of a screen that failed. */
export const faultsOnScreen = () =>
  [screen.toJSON()].flat().flatMap(view => faultsOf(view));
