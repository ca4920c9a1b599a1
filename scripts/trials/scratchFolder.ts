import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** A new folder, which is kept for a look only if the trial fails. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'steelyard-trial-'));
  process.on('exit', status =>
    status === 0
      ? rmSync(folder, {recursive: true})
      : console.error(`Its files are in ${folder}`),
  );
  return folder;
}
