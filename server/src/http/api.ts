import {
  can,
  field,
  limits,
  parseOrRefuse,
  Refusal,
  type Endpoint,
} from '@steelyard/ledger';
import express, {
  type ErrorRequestHandler,
  type Request,
  type Router,
} from 'express';
import * as z from 'zod';
import {identify} from '../auth/identify';
import {routes} from '../routes';
import type {Services} from '../services';
import {problemOf} from './problem';

const pathIds = z.record(z.string(), field.id);

async function admit(services: Services, {access}: Endpoint, req: Request) {
  if (access === 'public') {
    return undefined;
  }
  const stallId = field.id.safeParse(req.params.stallId).data;
  const caller = await identify(services, req.headers.authorization, stallId);
  if (
    access !== 'user' &&
    !(access === 'member' ? caller.roles.length > 0 : can(caller.roles, access))
  ) {
    throw new Refusal(
      'forbidden',
      'You have no role in this stall that allows this.',
    );
  }
  return caller;
}

/** Everything under `/api/v1`. */
export function apiRouter(services: Services): Router {
  const router = express.Router();
  router.use(express.json({limit: limits.bodyBytes}));
  for (const {endpoint, handle} of routes) {
    const method = endpoint.method.toLowerCase() as Lowercase<
      Endpoint['method']
    >;
    router[method](endpoint.path, async (req, res) => {
      const call = {
        ...services,
        caller: await admit(services, endpoint, req),
        params: parseOrRefuse(pathIds, req.params),
        query: endpoint.query && parseOrRefuse(endpoint.query, req.query),
        body: endpoint.body && parseOrRefuse(endpoint.body, req.body),
        req,
        res: res.status(endpoint.status ?? 200),
      };
      const reply = await handle(call as never);
      if (endpoint.reply) {
        res.json(reply);
      } else {
        res.end();
      }
    });
  }
  router.use(() => {
    throw new Refusal('not_found', 'The API has no such call.');
  });
  const answerError: ErrorRequestHandler = (error, _req, res, _next) => {
    if (!(error instanceof Refusal)) {
      services.log.error(error);
    }
    const problem = problemOf(
      error instanceof Refusal
        ? error
        : new Refusal('internal', 'The server failed.'),
    );
    res.status(problem.status).type('application/problem+json').json(problem);
  };
  return router.use(answerError);
}
