import {useEffect, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {thisDevice} from '../services/device';
import type {Device} from '../services/device/Device';
import {Engine} from '../store/Engine';
import {EngineContext, type EngineHandle} from '../store/hooks/engine';
import {takeTurns} from '../store/turns';

type Started = EngineHandle & {run: number};

/** Each change of the lock starts afresh from the storage, which another tab may have written. */
function runEngines(device: Device, onStart: (started: Started) => void) {
  const inTurn = takeTurns();
  let engine: Engine | undefined;
  let run = 0;

  const start = (hasLock: boolean) =>
    inTurn(async () => {
      const retrying = engine?.mode === 'unreadable';
      await engine?.stop();
      engine = await new Engine(device).start({hasLock, retrying});
      const reopen = () => (hasLock ? start(true) : lock.takeOver());
      onStart({engine, mode: engine.mode, reopen, run: ++run});
    });
  const lock = device.holdLock(start);

  return () => {
    lock.release();
    void inTurn(async () => engine?.stop());
  };
}

interface Props {
  device?: Device;
  children: ReactNode;
}

export function StoreProvider({device = thisDevice, children}: Props) {
  const [started, setStarted] = useState<Started>();
  useEffect(() => runEngines(device, setStarted), [device]);

  return (
    started && (
      <EngineContext key={started.run} value={started}>
        <Provider store={started.engine.store}>{children}</Provider>
      </EngineContext>
    )
  );
}
