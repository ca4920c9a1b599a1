export interface SharedFile {
  /** With its extension. */
  name: string;
  /** Its media type. */
  type: string;
  bytes: Uint8Array;
}

/** At four bytes each, this many fit the 255 bytes that file systems allow. */
const mostCharacters = 60;

/** A contact's name may hold a slash, or be longer than a file's may. */
export function safeFileName(name: string): string {
  const extension = /\.\w{1,5}$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\p{C}\s\\/:*?"<>|%#.]+/gu, ' ')
    .trim();
  const characters = [...stem];
  // The end is kept, since dates and page numbers stand there.
  if (characters.length > mostCharacters) {
    const excess = characters.length - mostCharacters + 1;
    characters.splice(mostCharacters / 2, excess, '…');
  }
  return (characters.join('') || 'Steelyard') + extension;
}
