import type {RequestHandler} from 'express';

/** The handlers that are still at work. One goes on when its caller hangs up, and needs the database. */
export class Underway {
  private readonly calls = new Set<unknown>();

  track =
    (handler: RequestHandler): RequestHandler =>
    async (req, res, next) => {
      const call = handler(req, res, next);
      this.calls.add(call);
      try {
        await call;
      } finally {
        this.calls.delete(call);
      }
    };

  async finished(): Promise<void> {
    await Promise.allSettled(this.calls);
  }
}
