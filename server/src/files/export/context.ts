import {
  wallClock,
  type FileLanguage,
  type StatementLine,
} from '@steelyard/ledger';
import {cutOf} from '../../books/cut';
import type {Range} from '../../books/range';
import {people as selectPeople} from '../../changes/sql';
import type {Db} from '../../db/sql';
import {readStall} from '../../stalls/rows';
import {wordsIn} from '../words';

/** What every sheet of one file shares. Read it in the snapshot that gives the file's balances. */
export async function readContext(
  db: Db,
  {
    params: {stallId},
    query,
  }: {params: {stallId: string}; query: Range & {language: FileLanguage}},
) {
  const [stall, cut, people] = await Promise.all([
    readStall(db, stallId, []),
    cutOf(db, stallId),
    selectPeople(db, stallId),
  ]);
  const names = new Map(people.map(({id, displayName}) => [id, displayName]));
  const say = wordsIn(query.language);
  const states = ['isVoid', 'isCorrection', 'wasVoided'] as const;
  return {
    stall,
    cut,
    say,
    range: query,
    period:
      (query.from || query.to) &&
      `${query.from ?? ''} – ${query.to ?? ''}`.trim(),
    person: (userId?: string) => userId && names.get(userId),
    time: (moment?: string) => moment && wallClock(moment, stall.timeZone).time,
    state: (line: Partial<Pick<StatementLine, (typeof states)[number]>>) =>
      states.filter(state => line[state]).map(say)[0],
    item: ({kind, category}: Pick<StatementLine, 'kind' | 'category'>) =>
      say(category ? `category.${category}` : `part.${kind}`),
  };
}

export type ExportContext = Awaited<ReturnType<typeof readContext>>;
