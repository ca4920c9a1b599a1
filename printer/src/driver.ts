import BleManager from 'react-native-ble-manager';
import {hangUp, openLink, send, type Link} from './link';
import {readyRadio} from './radio';
import {scan} from './scan';

/** A printer takes one phone at a time and a stall's clerks share it, so an idle link is let go. */
const idleMs = 3_000;

let kept: Link | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

/** Two sheets sent at once would mix their bytes. */
function inTurn(job: () => Promise<void>): Promise<void> {
  const done = lastJob.then(job);
  lastJob = done.catch(() => {});
  return done;
}

async function release(): Promise<void> {
  if (kept) {
    await hangUp(kept.address);
    kept = undefined;
  }
}

async function linkTo(address: string): Promise<Link> {
  await readyRadio();
  if (
    kept?.address === address &&
    (await BleManager.isPeripheralConnected(address, [kept.inlet.service]))
  ) {
    return kept;
  }
  await release();
  // A first try often fails on Android, or while another phone is printing.
  kept = await openLink(address).catch(() => openLink(address));
  return kept;
}

/** A sheet that broke off is not sent again unasked: part of it is on paper. */
const print = (address: string, bytes: Uint8Array): Promise<void> =>
  inTurn(async () => {
    clearTimeout(idleTimer);
    try {
      await send(await linkTo(address), bytes);
    } catch (error) {
      await release();
      throw error;
    }
    idleTimer = setTimeout(() => inTurn(release), idleMs);
  });

const pair = (address: string) => print(address, new Uint8Array());

export const printerDriver = {scan, pair, print};
