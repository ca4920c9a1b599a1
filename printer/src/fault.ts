type Fault =
  | 'permission'
  | 'bluetoothOff'
  | 'unsupported'
  | 'unreachable'
  | 'notAPrinter'
  | 'interrupted';

/** The app words its message by `fault`. */
export class PrinterError extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(`Printer fault: ${fault}`);
    this.name = 'PrinterError';
    this.fault = fault;
  }
}

/** Bluetooth calls reject with bare strings, and on iOS a connection never times out. */
export function within<T>(
  timeoutMs: number,
  fault: Fault,
  work: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new PrinterError(fault));
    const timer = setTimeout(fail, timeoutMs);
    work.then(resolve, fail).finally(() => clearTimeout(timer));
  });
}
