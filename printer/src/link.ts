import {Platform} from 'react-native';
import BleManager, {type Characteristic} from 'react-native-ble-manager';
import {PrinterError, within} from './fault';
import {findInlet} from './inlet';

const connectMs = 5_000;
const writeMs = 5_000;
const attHeaderBytes = 3;
const smallestChunkBytes = 20;
/** Some printers agree to larger packets than their buffer holds. */
const largestChunkBytes = 180;
/** Unconfirmed writes are paced below what a module's 115,200 baud line passes on. */
const unconfirmedBytesPerMs = 5;

export interface Link {
  address: string;
  inlet: Characteristic;
  chunkBytes: number;
}

/** Also withdraws a connection that is still being made. */
export const hangUp = (address: string): Promise<void> =>
  within(connectMs, 'unreachable', BleManager.disconnect(address)).catch(
    () => {},
  );

async function offeredChunkBytes(address: string): Promise<number> {
  if (Platform.OS === 'ios') {
    return BleManager.getMaximumWriteValueLengthForWithoutResponse(address);
  }
  const wanted = largestChunkBytes + attHeaderBytes;
  return (await BleManager.requestMTU(address, wanted)) - attHeaderBytes;
}

export async function openLink(address: string): Promise<Link> {
  const reach = <T>(work: Promise<T>) => within(connectMs, 'unreachable', work);
  try {
    await reach(BleManager.connect(address));
    const found = await reach(BleManager.retrieveServices(address));
    const inlet = findInlet(found.characteristics ?? []);
    if (!inlet) {
      throw new PrinterError('notAPrinter');
    }
    const offered = await reach(offeredChunkBytes(address)).catch(() => 0);
    const chunkBytes = Math.max(
      smallestChunkBytes,
      Math.min(offered, largestChunkBytes),
    );
    return {address, inlet, chunkBytes};
  } catch (error) {
    await hangUp(address);
    throw error;
  }
}

async function writeChunk({address, inlet}: Link, chunk: number[]) {
  const to = [address, inlet.service, inlet.characteristic] as const;
  if (inlet.properties.Write) {
    await BleManager.write(...to, chunk, chunk.length);
  } else {
    await BleManager.writeWithoutResponse(...to, chunk, chunk.length);
    await new Promise<void>(resolve =>
      setTimeout(resolve, chunk.length / unconfirmedBytesPerMs),
    );
  }
}

export async function send(link: Link, bytes: Uint8Array): Promise<void> {
  for (let start = 0; start < bytes.length; start += link.chunkBytes) {
    const chunk = Array.from(bytes.subarray(start, start + link.chunkBytes));
    await within(writeMs, 'interrupted', writeChunk(link, chunk));
  }
}
