/** Keys of a computer's keyboard, such as "F2" or "Ctrl+Enter". A phone has none. */
export function useShortcuts(
  _actions: Record<string, (() => unknown) | undefined>,
): void {}
