import {createContext, useContext, useMemo} from 'react';
import {useSelector} from 'react-redux';
import type {Engine, EngineMode} from '../Engine';
import type {State} from '../state';

export interface EngineHandle {
  engine: Engine;
  mode: EngineMode;
  /** Takes the storage over from another tab, or tries again to read it. */
  reopen(): void;
}

export const EngineContext = createContext<EngineHandle | null>(null);

export function useEngineHandle(): EngineHandle {
  const handle = useContext(EngineContext);
  if (!handle) {
    throw new Error('This needs a StoreProvider above it.');
  }
  return handle;
}

export const useEngine = () => useEngineHandle().engine;

export function useActions<Actions>(actionsOf: (engine: Engine) => Actions) {
  const engine = useEngine();
  return useMemo(() => actionsOf(engine), [actionsOf, engine]);
}

export const useStored = useSelector.withTypes<State>();
