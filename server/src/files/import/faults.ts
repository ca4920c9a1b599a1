import {
  fileFaults,
  importLimits,
  Refusal,
  type FileFault,
} from '@steelyard/ledger';

/** `at` names the row, headers or sheets at fault. */
export const badFile = (fileFault: FileFault, at?: string): Refusal =>
  new Refusal('invalid', `${fileFaults[fileFault]}${at ? ` (${at})` : ''}`, {
    fileFault,
    at,
  });

export const tooLarge = (): Refusal =>
  new Refusal(
    'too_large',
    `A file to import has at most ${importLimits.bytes / 1024 / 1024} MB, also when unpacked, and ${importLimits.rows} rows. Split it.`,
  );
