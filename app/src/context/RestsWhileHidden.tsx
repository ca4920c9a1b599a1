import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {Provider, useStore} from 'react-redux';

/**
 * Keeps the store's news from a screen that is out of sight, and tells it once it shows
 * again. Otherwise each Save would also redraw every tab that had been opened.
 */
export function RestsWhileHidden({
  hidden,
  children,
}: PropsWithChildren<{hidden: boolean}>) {
  const store = useStore();
  const {gated, tell} = useMemo(() => {
    const listeners = new Set<() => void>();
    const subscribe = (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    return {
      gated: {...store, subscribe},
      tell: () => listeners.forEach(listener => listener()),
    };
  }, [store]);

  useEffect(() => {
    if (!hidden) {
      tell();
      return store.subscribe(tell);
    }
  }, [hidden, store, tell]);

  return <Provider store={gated}>{children}</Provider>;
}
