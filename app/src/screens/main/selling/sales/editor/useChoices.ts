import type {LotRef} from '@steelyard/ledger';
import {useLayoutEffect, useMemo, useRef, type Dispatch} from 'react';
import {useCurrent, useToday} from '../../../../../store/hooks';
import {hasKeyboard} from '../../../../../utils';
import {newLine, typedCents} from '../draft/draft';
import type {Edit, Editing} from '../draft/editing';
import {heldTickets, lastSale} from '../draft/lastSale';

/** Choosing goods and a customer. These keep their identity, so that a digit redraws neither list. */
export function useChoices(editing: Editing, edit: Dispatch<Edit>) {
  const read = useCurrent();
  const today = useToday();
  const latest = useRef(editing);
  useLayoutEffect(() => {
    latest.current = editing;
  });

  return useMemo(() => {
    function lineFor(
      lot: LotRef,
      customerId: string | null,
      tickets = heldTickets(read('records')),
    ) {
      const {
        priceCents = read('products').get(lot.productId)?.defaultPriceCents,
        tareQty,
      } = lastSale(tickets, today, lot, customerId);
      return newLine(lot, typedCents(priceCents ?? 0), tareQty);
    }

    return {
      pickLot(lot: LotRef) {
        const {customerId} = latest.current.draft;
        edit({type: 'addLine', line: lineFor(lot, customerId)});
      },

      pickCustomer(customerId: string | null) {
        const {lines} = latest.current.draft;
        const tickets = heldTickets(read('records'));
        const prices = lines.map(line =>
          line.priceTyped
            ? line.price
            : lineFor(line, customerId, tickets).price,
        );
        edit({type: 'customer', customerId, prices});
      },

      beginSearch() {
        if (!hasKeyboard) {
          edit({type: 'search'});
        } else if (latest.current.place) {
          edit({type: 'done'});
        }
      },
    };
  }, [edit, read, today]);
}
