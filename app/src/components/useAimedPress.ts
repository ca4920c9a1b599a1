import {useLayoutEffect, useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

const doubleTap = {withinMs: 300, withinPx: 16};

interface Control {
  shownAfterPress: number;
  gone: boolean;
}

interface Press {
  /** Absent or 0 for a key, a screen reader or Android's Back. */
  pageX?: number;
  pageY?: number;
  /** A browser's own count of clicks in a row. */
  detail?: number;
}

let presses = 0;
let last: {x: number; y: number; atMs: number; control: Control} | undefined;

function isStray({pageX: x, pageY: y, detail}: Press, control: Control) {
  const first = last;
  const isNew = control.shownAfterPress === presses;
  presses += 1;
  last = x && y ? {x, y, atMs: Date.now(), control} : undefined;
  return (
    first &&
    last &&
    (isNew || first.control.gone) &&
    (detail ? detail > 1 : last.atMs - first.atMs < doubleTap.withinMs) &&
    Math.hypot(last.x - first.x, last.y - first.y) < doubleTap.withinPx
  );
}

/**
 * Drops the second half of a double tap if the first put another control under the
 * finger: Void where Save was, or a picker's row. Two taps on one key both count.
 */
export function useAimedPress(onPress?: () => void) {
  const control = useRef<Control>({shownAfterPress: 0, gone: false});
  useLayoutEffect(() => {
    const shown = {shownAfterPress: presses, gone: false};
    control.current = shown;
    return () => {
      shown.gone = true;
    };
  }, []);
  return (event?: GestureResponderEvent) => {
    if (!isStray(event?.nativeEvent ?? {}, control.current)) {
      onPress?.();
    }
  };
}
