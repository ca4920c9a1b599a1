import * as z from 'zod';

/** A time of day as people type it ("3:30", "0330", "3.30", "3"), which becomes "03:30". */
export const typedTime = z
  .string()
  .normalize('NFKC')
  .trim()
  .overwrite(text =>
    text.replace(
      /^(\d{1,2}?)(?:[:.。 ]?(\d{2}))?$/,
      (_, hour: string, minute = '00') => `${hour.padStart(2, '0')}:${minute}`,
    ),
  )
  .pipe(z.iso.time({precision: -1, error: 'malformed'}));
