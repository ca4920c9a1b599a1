import {isUtf8} from 'node:buffer';
import {promisify} from 'node:util';
import {limits, parseOrRefuse, Refusal, type Endpoint} from '@steelyard/ledger';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import {unreadable} from './problem';

type BodyReader = (req: Request, res: Response) => Promise<unknown>;

const notUtf8 = 'The body is not UTF-8 text.';

/** By the `type` of body-parser's errors. */
const causes: Record<string, string> = {
  'entity.parse.failed': 'The body is not a well-formed JSON object.',
  'entity.verify.failed': notUtf8,
  'charset.unsupported': notUtf8,
  'encoding.unsupported':
    'Content-Encoding must be gzip, deflate, br or absent.',
};

const parseJson = express.json({
  limit: limits.bodyBytes,
  // Otherwise a name sent as GBK would be stored as replacement characters.
  verify(_req, _res, bytes) {
    if (!isUtf8(bytes)) {
      throw new Error(notUtf8);
    }
  },
});

// JSON.parse takes any depth, but JSON.stringify then overflows the stack.
const mostLevels = 32;

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(each => nestsDeeperThan(levels - 1, each)));

function readerOf(parser: RequestHandler, mostBytes: number): BodyReader {
  const parse = promisify(parser);
  return async (req, res) => {
    try {
      await parse(req, res);
      return req.body;
    } catch (error) {
      const {type = ''} = error as {type?: string};
      throw type === 'entity.too.large'
        ? new Refusal(
            'too_large',
            `The body is over ${mostBytes / 2 ** 20} MB.`,
          )
        : unreadable(
            causes[type] ??
              'The body was cut short, or does not match its Content-Encoding.',
          );
    }
  };
}

/** Reads and checks the body that an endpoint takes. Any other body is left unread. */
export function bodyReader({
  body: schema,
  upload,
}: Endpoint): BodyReader | undefined {
  if (upload) {
    const limit = upload.mostBytes;
    const readBytes = readerOf(express.raw({limit, type: () => true}), limit);
    return async (req, res) => (await readBytes(req, res)) ?? Buffer.alloc(0);
  }
  if (!schema) {
    return undefined;
  }
  const readJson = readerOf(parseJson, limits.bodyBytes);
  return async (req, res) => {
    const body = await readJson(req, res);
    if (body === undefined) {
      throw unreadable(
        'Send a JSON body, with "Content-Type: application/json".',
      );
    }
    if (nestsDeeperThan(mostLevels, body)) {
      throw unreadable(`The body nests more than ${mostLevels} levels deep.`);
    }
    return parseOrRefuse(schema, body);
  };
}
