import BleManager from 'react-native-ble-manager';
import {within} from './fault';
import {isPrinterService} from './inlet';
import {readyRadio} from './radio';

const scanMs = 10_000;

interface Found {
  address: string;
  name: string;
  likelyPrinter: boolean;
}

/** Reports every named device, since many printers advertise no service to filter by. */
export async function scan(
  onFound: (device: Found) => void,
  signal: AbortSignal,
): Promise<void> {
  await readyRadio();
  if (signal.aborted) {
    return;
  }
  const discoveries = BleManager.onDiscoverPeripheral(device => {
    const {localName, serviceUUIDs = []} = device.advertising;
    const name = localName || device.name;
    if (name) {
      const likelyPrinter = serviceUUIDs.some(isPrinterService);
      onFound({address: device.id, name, likelyPrinter});
    }
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const over = new Promise<void>(resolve => {
    timer = setTimeout(resolve, scanMs);
    signal.addEventListener('abort', () => resolve());
  });
  try {
    await within(scanMs, 'bluetoothOff', BleManager.scan());
    await over;
    await BleManager.stopScan();
  } finally {
    clearTimeout(timer);
    discoveries.remove();
  }
}
