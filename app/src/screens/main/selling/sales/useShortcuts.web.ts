import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

export function useShortcuts(
  actions: Record<string, (() => unknown) | undefined>,
): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const isInFront = () =>
      navigation.isFocused() && !document.querySelector('[aria-modal=true]');
    const onKey = (event: KeyboardEvent) => {
      const held = event.ctrlKey || event.metaKey ? 'Ctrl+' : '';
      // A letter's case depends on Caps Lock.
      const act =
        actions[
          (held + event.key).replace(/\b[a-z]$/, key => key.toUpperCase())
        ];
      if (act && !event.altKey && !event.isComposing && isInFront()) {
        event.preventDefault();
        event.stopImmediatePropagation();
        if (!event.repeat) {
          act();
        }
      }
    };
    // A text field stops its keys from bubbling, so they are caught on the way down.
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  }, [actions, navigation]);
}
