import {daysBetween, emptyTally, type Truckload} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useLookup, useLots, useTruckloads} from '../../../store/hooks';
import {keysOf} from '../../../utils';

const hasMoney = (truckload: Truckload) =>
  keysOf(emptyTally).some(name => truckload[name]);

const openAndLatestFirst = (a: Truckload, b: Truckload) =>
  Number(a.status === 'settled') - Number(b.status === 'settled') ||
  daysBetween(a.arrivedAt, b.arrivedAt);

/**
 * The truckloads that a picker offers, named with their consignor. A voided consignment leaves
 * one with no goods and no money, which is left out unless it is `chosenId`. An own truckload
 * always stays, since its goods join the stall's own lots.
 */
export function useTruckloadChoices(chosenId?: string | null) {
  const truckloads = useTruckloads();
  const lots = useLots();
  const contacts = useLookup('contacts');
  return useMemo(() => {
    const loaded = new Set(
      lots.filter(({qty}) => qty !== '0').map(lot => lot.truckloadId),
    );
    const isInUse = (truckload: Truckload) =>
      !truckload.consignorId || loaded.has(truckload.id) || hasMoney(truckload);
    return truckloads
      .filter(
        each =>
          each.id === chosenId || (each.sync !== 'refused' && isInUse(each)),
      )
      .sort(openAndLatestFirst)
      .map(truckload => {
        const consignor = contacts.get(truckload.consignorId ?? '');
        const {label} = truckload;
        return {
          ...truckload,
          name: consignor ? `${label} · ${consignor.name}` : label,
        };
      });
  }, [truckloads, lots, contacts, chosenId]);
}
