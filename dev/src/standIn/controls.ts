import express, {type Router} from 'express';
import * as z from 'zod';
import type {MailCatcher} from '../mailCatcher';
import type {Clock} from './clock';
import {failSwitch, type Switches} from './switches';

const clockMove = z.object({
  now: z.iso.datetime({offset: true}).optional(),
  advanceMs: z.number().default(0),
});

/** The switches, the clock and the caught mail, for a test or a person outside the process. */
export function controls(
  switches: Switches,
  clock: Clock,
  catcher: MailCatcher,
): Router {
  const router = express
    .Router()
    .use(express.json())
    .post('/failures', (req, res) => {
      switches.fail(failSwitch.parse(req.body));
      res.sendStatus(204);
    })
    .delete('/failures', (_req, res) => {
      switches.clear();
      res.sendStatus(204);
    })
    .post('/clock', (req, res) => {
      const {now = clock.now(), advanceMs} = clockMove.parse(req.body);
      clock.set(now);
      clock.advance(advanceMs);
      res.json({now: clock.now()});
    })
    .get('/mails/:email', ({params: {email}}, res) => {
      res.json({code: catcher.codeFor(email), mails: catcher.to(email)});
    });
  return express
    .Router()
    .use('/stand-in', router)
    .use('/api/v1', switches.intercept);
}
