import {Refusal} from '@steelyard/ledger';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {problemOf, unreadable} from './problem';

type Thrown = Error & {code?: string; constraint?: string; severity?: string};

// The network's codes, then PostgreSQL's classes for a lost connection, a lack of
// resources and a shutdown. pg's own errors have only their message.
const outOfReachCodes =
  /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53|57P)/;
const outOfReachMessages =
  /Connection terminated|trying to connect|not queryable|after calling end on the pool/;

const isOutOfReach = ({severity, code = '', message}: Thrown) =>
  severity === 'FATAL' ||
  outOfReachCodes.test(code) ||
  outOfReachMessages.test(message);

/** An error's other fields, and what its message quotes, can hold a user's text or a secret. */
function forLog({name, code, constraint, message, stack = ''}: Thrown) {
  return {
    name,
    code,
    constraint,
    message: message.replace(/["'].*["']/s, '"…"'),
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
  };
}

/** What the caller is told of anything thrown. A failure of the server's own is logged. */
export function refusalOf(thrown: unknown, log: Logger): Refusal {
  if (thrown instanceof Refusal) {
    return thrown;
  }
  const failure = thrown as Thrown;
  log.error({failure: forLog(failure)}, 'A request failed.');
  return isOutOfReach(failure)
    ? new Refusal(
        'unavailable',
        'The database is out of reach. Send the same request again later.',
        {
          retryAfterSeconds: 5,
        },
      )
    : new Refusal('internal', 'The server failed.');
}

export const answerFailure =
  (log: Logger): ErrorRequestHandler =>
  (thrown: Error, req, res, _next) => {
    const refusal =
      thrown.name === 'URIError'
        ? unreadable('The path has a % that does not begin an escape of UTF-8.')
        : refusalOf(
            thrown,
            log.child({method: req.method, route: req.route?.path}),
          );
    if (res.headersSent) {
      // Half a download must not look like a whole one.
      res.destroy();
      return;
    }
    const {retryAfterSeconds} = refusal.extra;
    if (retryAfterSeconds) {
      res.set('Retry-After', String(retryAfterSeconds));
    }
    if (refusal.code === 'unauthenticated') {
      res.set('WWW-Authenticate', 'Bearer');
    }
    res.removeHeader('Content-Disposition');
    const problem = problemOf(refusal);
    res.status(problem.status).type('application/problem+json').json(problem);
  };
