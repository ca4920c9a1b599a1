import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

/** Remembers the last result only: a day's worth of old rows must not pile up. */
export const memoised = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export const startsWith = <Item>(
  list: readonly Item[],
  start: readonly Item[],
) =>
  start.length <= list.length &&
  start.every((item, index) => item === list[index]);
