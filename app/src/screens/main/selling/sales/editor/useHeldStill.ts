import {useState} from 'react';
import {useAfterPaint} from '../../../../../utils';

/**
 * An order that is worked out once for each occasion, such as a ticket, so that another
 * clerk's sale moves nothing under a thumb. It is deferred, so Save doesn't wait for it.
 */
export function useHeldStill<Order>(
  occasion: string | number,
  workOut: (earlier?: Order) => Order,
): Order {
  const turn = useAfterPaint(occasion);
  const [held, setHeld] = useState(() => ({turn, order: workOut()}));
  if (held.turn !== turn) {
    setHeld({turn, order: workOut(held.order)});
  }
  return held.order;
}
