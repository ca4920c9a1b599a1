import {useRef, useState} from 'react';

/** Runs what a button does, once at a time, and keeps whether it is under way and why it failed. */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
) {
  const running = useRef(false);
  const [state, setState] = useState<{busy: boolean; error?: unknown}>({
    busy: false,
  });
  const run = async (...args: Args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setState({busy: true});
    try {
      await task(...args);
      setState({busy: false});
    } catch (error) {
      setState({busy: false, error});
    } finally {
      running.current = false;
    }
  };
  return {...state, run};
}
