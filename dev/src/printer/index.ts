import type {PrinterDriver} from '../../../app/src/services/printer';

interface RecordingPrinter extends PrinterDriver {
  /** The bytes of each sheet printed, oldest first. */
  jobs: Uint8Array[];
  /** Set it to false to see what the app does when the printer is off or gone. */
  switchedOn: boolean;
}

const device = {
  address: '02:00:00:00:00:58',
  name: 'Recording printer',
  likelyPrinter: true,
};

/** Takes the Bluetooth driver's place in a build with PRINTER_DRIVER set to this file. */
export const printerDriver: RecordingPrinter = {
  jobs: [],
  switchedOn: true,

  async scan(onFound) {
    if (this.switchedOn) {
      onFound(device);
    }
  },

  async pair(address) {
    if (!this.switchedOn || address !== device.address) {
      throw Object.assign(new Error('No such printer is switched on'), {
        fault: 'unreachable',
      });
    }
  },

  async print(address, bytes) {
    await this.pair(address);
    this.jobs.push(bytes);
  },
};

// For browser tests and the debugger's console.
Object.assign(globalThis, {recordingPrinter: printerDriver});
