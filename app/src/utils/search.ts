import {useEffect, useMemo, useState} from 'react';

export interface Searchable {
  name: string;
  phone?: string | null;
  lastTradedAt?: string | null;
}

/** Every way to spell a character: 曾 is "zeng" in one name and "ceng" in another. */
type Speller = (char: string) => readonly string[];

let loadedSpeller: Speller | undefined;

/** The dictionary is large, so it is fetched only once something can be searched. */
export async function loadSpeller(): Promise<Speller> {
  const {pinyin} = await import('pinyin-pro');
  // Names share few characters, so 5,000 of them cost some hundred look-ups, once.
  const known = new Map<string, string[]>();
  return (loadedSpeller ??= char => {
    let spellings = known.get(char);
    if (!spellings) {
      spellings = pinyin(char, {
        multiple: true,
        toneType: 'none',
        type: 'array',
        v: true,
      });
      known.set(char, spellings);
    }
    return spellings;
  });
}

/** Whether the query spells the characters from `start` on, each by itself or the beginning of its pinyin. */
function spells(
  query: string,
  name: string,
  start: number,
  spell: Speller,
): boolean {
  let reached = [0];
  for (let at = start; at < name.length && reached.length > 0; at++) {
    const char = name.charAt(at);
    const next: number[] = [];
    for (const from of reached) {
      for (const spelling of char === query[from] ? [char] : spell(char)) {
        for (
          let end = from;
          end < query.length && query[end] === spelling[end - from];
          end++
        ) {
          if (!next.includes(end + 1)) {
            next.push(end + 1);
          }
        }
      }
    }
    if (next.includes(query.length)) {
      return true;
    }
    reached = next;
  }
  return false;
}

function startOf(query: string, name: string, spell: Speller): number {
  for (let start = 0; start < name.length; start++) {
    if (spells(query, name, start, spell)) {
      return start;
    }
  }
  return -1;
}

/** Text without what people vary in typing it: case, width, spaces and hyphens. */
export const plain = (text: string) =>
  text.normalize('NFKC').toLowerCase().replace(/[\s-]/g, '');

const unspelt: Speller = () => [];

interface Indexed {
  spell: Speller;
  name: string;
  phone: string;
  /** Each character with which a query that finds the name can begin. */
  initials: string;
}

const index = new WeakMap<Searchable, Indexed>();

function indexed(item: Searchable, spell: Speller): Indexed {
  let entry = index.get(item);
  if (entry?.spell !== spell) {
    const name = plain(item.name);
    const spellings = name.split('').flatMap(spell);
    const initials = name + spellings.map(spelling => spelling[0]).join('');
    entry = {spell, name, initials, phone: plain(item.phone ?? '')};
    index.set(item, entry);
  }
  return entry;
}

const indexedPerSlice = 200;

/** Indexes in short slices, so that the first keystroke finds it done. Gives what stops it. */
function indexAhead(items: readonly Searchable[], spell: Speller): () => void {
  const slice = (from: number) => {
    const to = from + indexedPerSlice;
    items.slice(from, to).forEach(item => indexed(item, spell));
    if (to < items.length) {
      timer = setTimeout(() => slice(to), 0);
    }
  };
  let timer = setTimeout(() => slice(0), 0);
  return () => clearTimeout(timer);
}

/** Keeps what matches by name, phone or pinyin ("bc" and "baic" find 白菜). Names that begin so come first. */
export function search<Item extends Searchable>(
  items: readonly Item[],
  typed: string,
  spell = unspelt,
): readonly Item[] {
  const query = plain(typed);
  if (!query) {
    return items;
  }
  const initial = query.charAt(0);
  const beginning: Item[] = [];
  const within: Item[] = [];
  for (const item of items) {
    const {name, phone, initials} = indexed(item, spell);
    const at = initials.includes(initial) ? startOf(query, name, spell) : -1;
    if (at === 0) {
      beginning.push(item);
    } else if (at > 0 || phone.includes(query)) {
      within.push(item);
    }
  }
  return beginning.concat(within);
}

export function useSearch<Item extends Searchable>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const [spell, setSpell] = useState(() => loadedSpeller);
  useEffect(() => {
    if (!spell) {
      // Without the dictionary, names and phones still match; the next keystroke tries again.
      loadSpeller().then(
        speller => setSpell(() => speller),
        () => {},
      );
    }
  }, [spell, query]);
  useEffect(() => spell && indexAhead(items, spell), [items, spell]);
  return useMemo(() => search(items, query, spell), [items, query, spell]);
}

/** Those who traded last come first; the rest keep their order. */
export function recentFirst<Item extends Searchable>(
  items: readonly Item[],
): Item[] {
  const at = (item: Item) => item.lastTradedAt ?? '';
  return [...items].sort(
    (a, b) => Number(at(a) < at(b)) - Number(at(a) > at(b)),
  );
}
