/** Whose data it is. */
export interface Owner {
  serverUrl: string;
  userId: string;
}

export type Section = 'queue' | 'drafts' | 'mirror';

/** A release that stores another shape uses another version, and still reads this one. */
const format = 'v1';

/** How the keys of a section begin: everyone's, one user's, or those of one stall. */
export const keyPrefix = (section: Section, owner?: Owner, stallId?: string) =>
  [format, section, owner?.serverUrl, owner?.userId, stallId]
    .filter(Boolean)
    .map(part => `${part}|`)
    .join('');

/** The first two parts of what follows a prefix. */
export function splitKey(key: string): [string, string] {
  const [first = '', second = ''] = key.split('|');
  return [first, second];
}
