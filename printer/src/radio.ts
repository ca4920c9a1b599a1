import {PermissionsAndroid, Platform} from 'react-native';
import BleManager from 'react-native-ble-manager';
import {PrinterError, within} from './fault';

const android12 = 31;
/** Long enough to read iOS's question about Bluetooth and answer it. */
const answerMs = 60_000;
const unsettled = ['unknown', 'resetting', 'turning_on'];

async function askAndroid(version: number): Promise<void> {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const answers = await PermissionsAndroid.requestMultiple(
    version >= android12
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION],
  );
  if (Object.values(answers).some(answer => answer !== RESULTS.GRANTED)) {
    throw new PrinterError('permission');
  }
}

async function settledState(): Promise<string> {
  let updates: {remove(): void} | undefined;
  const settled = new Promise<string>(resolve => {
    const consider = (state: string) => {
      if (!unsettled.includes(state)) {
        resolve(state);
      }
    };
    updates = BleManager.onDidUpdateState(({state}) => consider(state));
    void BleManager.checkState().then(consider);
  });
  try {
    return await within(answerMs, 'bluetoothOff', settled);
  } finally {
    updates?.remove();
  }
}

/** Called on use, not at launch, because starting is what makes iOS ask. */
export async function readyRadio(): Promise<void> {
  if (Platform.OS === 'android') {
    await askAndroid(Platform.Version);
  }
  if (!(await BleManager.isStarted())) {
    await within(answerMs, 'unsupported', BleManager.start({showAlert: false}));
  }
  const state = await settledState();
  if (state === 'unauthorized') {
    throw new PrinterError('permission');
  }
  if (state !== 'on') {
    throw new PrinterError(state === 'unsupported' ? state : 'bluetoothOff');
  }
}
