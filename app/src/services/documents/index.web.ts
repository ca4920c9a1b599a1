import type {PickedDocument} from './document';

/** Gives null if the user picks nothing. */
export async function pickSpreadsheet(): Promise<PickedDocument | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.xlsx,.csv,.tsv,.txt';
  input.hidden = true;
  // Safari drops the events of an input that isn't in the page.
  document.body.append(input);
  await new Promise(closed => {
    input.onchange = input.oncancel = closed;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file
    ? {
        name: file.name,
        sizeBytes: file.size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
      }
    : null;
}
