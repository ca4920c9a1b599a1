import {
  can,
  field,
  forbidden,
  parseOrRefuse,
  Refusal,
  type Endpoint,
} from '@steelyard/ledger';
import express, {type Request, type RequestHandler, type Router} from 'express';
import * as z from 'zod';
import {identify} from '../auth/identify';
import {routes} from '../routes';
import type {Services} from '../services';
import {bodyReader} from './body';
import {answerFailure} from './failure';
import type {Route} from './route';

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
    throw forbidden();
  }
  return caller;
}

function serve(services: Services, {endpoint, handle}: Route): RequestHandler {
  const readBody = bodyReader(endpoint);
  return async (req, res) => {
    // In this order, so that no body is read for a caller who is turned away.
    const caller = await admit(services, endpoint, req);
    const params = parseOrRefuse(pathIds, req.params);
    const query = endpoint.query && parseOrRefuse(endpoint.query, req.query);
    const body = await readBody?.(req, res);

    res.status(endpoint.status ?? 200);
    if (endpoint.download) {
      res.type(endpoint.download.mediaType);
    }
    const reply = await handle({
      ...services,
      caller,
      params,
      query,
      body,
      req,
      res,
    } as never);
    if (endpoint.reply) {
      res.json(reply);
    } else {
      res.end();
    }
  };
}

/** Everything under `/api/v1`. */
export function apiRouter(services: Services): Router {
  const router = express.Router();
  router.use((_req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const each of routes) {
    const {method, path} = each.endpoint;
    router[method.toLowerCase() as Lowercase<typeof method>](
      path,
      services.underway.track(serve(services, each)),
    );
  }
  router.use(() => {
    throw new Refusal('not_found', 'The API has no such call.');
  });
  return router.use(answerFailure(services.log));
}
