import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import type {PickedDocument} from './document';

async function readCopy(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURI(copy.localUri);
  try {
    return new Uint8Array(
      Buffer.from(await readFile(path, 'base64'), 'base64'),
    );
  } finally {
    await unlink(path);
  }
}

/** Gives null if the user picks nothing. */
export async function pickSpreadsheet(): Promise<PickedDocument | null> {
  try {
    // Any type, since messengers save spreadsheets without theirs.
    const [{uri, name, size}] = await pick();
    return {name: name ?? '', sizeBytes: size, read: () => readCopy(uri)};
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
