import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Response} from 'express';

/** "North Stall books 2027-01-07", without what a file system refuses. */
export const fileName = (...words: (string | undefined)[]): string =>
  words
    .join(' ')
    .replace(/[\s\p{Cc}\p{Cf}\\/:*?"<>|]+/gu, ' ')
    .trim();

/** Sends `content` at the pace at which the client reads it. */
export async function sendFile(
  res: Response,
  name: string,
  content: Readable,
): Promise<void> {
  // `attachment` would replace the endpoint's media type with its guess from the name.
  const mediaType = res.get('Content-Type')!;
  try {
    await pipeline(content, res.attachment(name).type(mediaType));
  } catch (error) {
    // A cancelled download is no fault of the server's.
    if (
      (error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE'
    ) {
      throw error;
    }
  }
}
