import {useNavigationState} from '@react-navigation/native';
import {memo, type PropsWithChildren} from 'react';

const Resting = memo(
  ({children}: PropsWithChildren<{covered: boolean}>) => children,
  (before, now) => before.covered && now.covered,
);

/** The editor covers the list at any width, and shouldn't pay for redrawing it on each digit and Save. */
export function RestsUnderEditor({children}: PropsWithChildren) {
  const covered = useNavigationState(
    ({routes, index}) => routes[index]?.name === 'TicketEditor',
  );
  return <Resting covered={covered}>{children}</Resting>;
}
