import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import Share from 'react-native-share';
import {safeFileName, type SharedFile} from './file';

export const sharesByDownload: boolean = false;

/** Opens the phone's share sheet. Closing it without a choice is no failure. */
export async function shareFiles(files: readonly SharedFile[]): Promise<void> {
  const folder = `${CachesDirectoryPath}/shared`;
  // The receiving app reads a file after the share sheet closes, so it stays until the next share.
  if (await exists(folder)) {
    await unlink(folder);
  }
  await mkdir(folder);
  const urls: string[] = [];
  for (const {name, bytes} of files) {
    const path = `${folder}/${safeFileName(name)}`;
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    urls.push(encodeURI(`file://${path}`));
  }
  // Android offers a list, even of one, only to apps that take several files at once.
  const what = urls.length === 1 ? {url: urls[0]} : {urls};
  await Share.open({...what, type: files[0]?.type, failOnCancel: false});
}
