import {safeFileName, type SharedFile} from './file';

export const sharesByDownload: boolean = true;

/** Safari reads the file some time after the click. */
const keepMs = 60_000;

/** Saves each file as a download. */
export async function shareFiles(files: readonly SharedFile[]): Promise<void> {
  for (const {name, type, bytes} of files) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], {type}));
    link.download = safeFileName(name);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), keepMs);
  }
}
