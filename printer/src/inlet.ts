import type {Characteristic} from 'react-native-ble-manager';

/** Bluetooth LE has no printing profile. These are what receipt printers' radio modules use, best first. */
const knownInlets = [
  {service: '18f0', characteristic: '2af1'},
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    characteristic: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristic: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  {service: 'ff00', characteristic: 'ff02'},
  {service: 'ffe0', characteristic: 'ffe1'},
];

/** The platforms differ in letter case, and in whether a 16-bit id is written out. */
const short = (uuid: string) =>
  uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');

/** Device name, battery and the like: writable at times, but never for printing. */
const isStandardService = (uuid: string) => /^18..$/.test(short(uuid));

export const isPrinterService = (uuid: string): boolean =>
  knownInlets.some(({service}) => service === short(uuid));

/** The characteristic that takes ESC/POS bytes. */
export function findInlet(
  characteristics: readonly Characteristic[],
): Characteristic | undefined {
  const writable = characteristics.filter(
    ({properties}) => properties.Write || properties.WriteWithoutResponse,
  );
  const [known] = knownInlets.flatMap(inlet =>
    writable.filter(
      ({service, characteristic}) =>
        short(service) === inlet.service &&
        short(characteristic) === inlet.characteristic,
    ),
  );
  return known ?? writable.find(({service}) => !isStandardService(service));
}
