import {Refusal} from '@steelyard/ledger';
import {problemOf} from '@steelyard/server';
import type {Request, RequestHandler, Response} from 'express';
import * as z from 'zod';

export const failSwitch = z.object({
  /** `timeout` never answers. `lost-reply` does the work, then hangs up. */
  with: z.literal(['timeout', 'lost-reply', 401, 403]),
  /** Only calls whose path holds this text. */
  path: z.string().optional(),
  method: z.string().optional(),
  /** Only calls with this token, for tests that share a stand-in. */
  token: z.string().optional(),
  /** How many calls fail; all of them, until cleared, unless given. */
  times: z.int().positive().optional(),
});
export type FailSwitch = z.infer<typeof failSwitch>;

const catches = ({path = '', method, token, times}: FailSwitch, req: Request) =>
  times !== 0 &&
  req.path.includes(path) &&
  (!method || method.toUpperCase() === req.method) &&
  (!token || req.headers.authorization === `Bearer ${token}`);

/** Makes chosen calls fail as they do in a market hall. */
export class Switches {
  private on: FailSwitch[] = [];
  private unanswered: Response[] = [];

  fail(which: FailSwitch): void {
    this.on.push({...which});
  }

  /** Turns every switch off, and hangs up on the calls that were left waiting. */
  clear(): void {
    this.on = [];
    this.unanswered.splice(0).forEach(res => res.destroy());
  }

  intercept: RequestHandler = (req, res, next) => {
    const caught = this.on.find(which => catches(which, req));
    if (!caught) {
      return next();
    }
    caught.times &&= caught.times - 1;
    if (caught.with === 'timeout') {
      this.unanswered.push(res);
    } else if (caught.with === 'lost-reply') {
      res.end = () => res.destroy();
      next();
    } else {
      const code = caught.with === 401 ? 'unauthenticated' : 'forbidden';
      res
        .status(caught.with)
        .type('application/problem+json')
        .json(problemOf(new Refusal(code, 'A switch failed this call.')));
    }
  };
}
