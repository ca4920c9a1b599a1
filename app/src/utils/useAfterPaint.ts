import {startTransition, useEffect, useState} from 'react';

/**
 * Follows a value once the screen has shown what changed it. `useDeferredValue` starts
 * at once, and on a slow phone its work then lands in the frame that it was to spare.
 */
export function useAfterPaint<Value>(value: Value): Value {
  const [followed, setFollowed] = useState(value);
  useEffect(() => {
    if (followed !== value) {
      let frame = requestAnimationFrame(() => {
        frame = requestAnimationFrame(() =>
          startTransition(() => setFollowed(value)),
        );
      });
      return () => cancelAnimationFrame(frame);
    }
  }, [followed, value]);
  return followed;
}
