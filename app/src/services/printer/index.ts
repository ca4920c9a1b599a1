export interface FoundDevice {
  address: string;
  name: string;
  /** It advertises a service that receipt printers use. Not all of them do. */
  likelyPrinter: boolean;
}

/** Each call rejects with an error whose `fault` is a `PrinterFault`. */
export interface PrinterDriver {
  /** Resolves when the search is over. A device may be reported more than once. */
  scan(
    onFound: (device: FoundDevice) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Checks that the device can be reached and takes a printer's bytes. */
  pair(address: string): Promise<void>;
  print(address: string, bytes: Uint8Array): Promise<void>;
}

const driverFaults = [
  'permission',
  'bluetoothOff',
  'unsupported',
  'unreachable',
  'notAPrinter',
  'interrupted',
] as const;

export type PrinterFault =
  (typeof driverFaults)[number] | 'noPrinter' | 'unexpected';

export function printerFault(error: unknown): PrinterFault {
  const given = error instanceof Error && 'fault' in error && error.fault;
  return driverFaults.find(fault => fault === given) ?? 'unexpected';
}

let driver: PrinterDriver | null = null;

/** The entry file hands over the driver that the build chose. */
export function setPrinterDriver(chosen: PrinterDriver | null): void {
  driver = chosen;
}

/** Null on a computer, which prints through the browser's dialog. */
export const getPrinterDriver = (): PrinterDriver | null => driver;
