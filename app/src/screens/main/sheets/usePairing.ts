import {useEffect, useRef, useState} from 'react';
import {
  printerFault,
  type FoundDevice,
  type PrinterDriver,
  type PrinterFault,
} from '../../../services/printer';
import {usePreference} from '../../../store/hooks';
import {useTask} from '../../../utils';

/** Likely printers come first. Otherwise a row stays put, so that a tap doesn't miss it. */
const including = (found: readonly FoundDevice[], device: FoundDevice) =>
  [
    ...new Map([...found, device].map(each => [each.address, each])).values(),
  ].sort((a, b) => Number(b.likelyPrinter) - Number(a.likelyPrinter));

export function usePairing(driver: PrinterDriver) {
  const [printer, setPrinter] = usePreference('printer');
  const [found, setFound] = useState<FoundDevice[]>();
  const [tried, setTried] = useState<string>();
  const [fault, setFault] = useState<PrinterFault>();
  const search = useRef<AbortController>(null);
  useEffect(() => () => search.current?.abort(), []);

  const showFault = (error: unknown) => setFault(printerFault(error));

  const searching = useTask(() => {
    search.current = new AbortController();
    setFault(undefined);
    setFound([]);
    const add = (device: FoundDevice) =>
      setFound((earlier = []) => including(earlier, device));
    return driver.scan(add, search.current.signal).catch(showFault);
  });

  const pairing = useTask(({address, name}: FoundDevice) => {
    search.current?.abort();
    setFault(undefined);
    setTried(address);
    return driver.pair(address).then(() => {
      setPrinter({id: address, name});
      setFound(undefined);
    }, showFault);
  });

  return {
    printer,
    /** Undefined until there has been a search. */
    found,
    fault,
    searching,
    pairingWith: pairing.busy ? tried : undefined,
    pair: pairing.run,
    forget: () => setPrinter(null),
  };
}
