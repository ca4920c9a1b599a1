import {
  memberRequest,
  parseCommand,
  parseOrRefuse,
  Refusal,
  type Author,
  type BatchItem,
  type BatchResult,
  type Command,
} from '@steelyard/ledger';
import {problemOf} from '../http/problem';
import {inviteMember} from '../members/invite';
import type {Services} from '../services';

export function refused(error: unknown): BatchResult {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  const body = problemOf(error);
  return {status: body.status, body};
}

/** Posts items in order, those between two invites in one go. */
export async function runBatch(
  services: Services,
  stallId: string,
  author: Author,
  items: BatchItem[],
): Promise<BatchResult[]> {
  const results: BatchResult[] = [];
  const parsed: {index: number; command: Command}[] = [];
  const postParsed = async () => {
    const run = parsed.splice(0);
    const outcomes = await services.writer.post(
      stallId,
      author,
      run.map(({command}) => command),
    );
    outcomes.forEach(
      (outcome, at) =>
        (results[run[at]!.index] =
          outcome instanceof Refusal ? refused(outcome) : outcome),
    );
  };

  for (const [index, item] of items.entries()) {
    try {
      if (item.path === '/members') {
        await postParsed();
        results[index] = await inviteMember(
          services,
          author,
          stallId,
          parseOrRefuse(memberRequest, item.body),
        );
      } else {
        parsed.push({index, command: parseCommand(item)});
      }
    } catch (error) {
      results[index] = refused(error);
    }
  }
  await postParsed();
  return results;
}
