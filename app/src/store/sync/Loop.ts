import {toApiError} from '../../services/backend';

/** What a step returns to rest until it is woken. */
export const untilWoken = Infinity;

const firstRetryMs = 500;
const longestRetryMs = 20_000;

function retryDelayMs(failures: number, error: unknown): number {
  const backoffMs = Math.min(firstRetryMs * 2 ** failures, longestRetryMs);
  // Spread out, or a whole market would call at once when the server returns.
  const spreadMs = backoffMs * (0.5 + Math.random() / 2);
  return Math.max(spreadMs, (toApiError(error).retryAfterS ?? 0) * 1000);
}

/** Repeats a step until stopped. The step says how long to rest; a failure backs off. */
export class Loop {
  private failures = 0;
  private woken = false;
  private stopped = false;
  private endRest = () => {};

  constructor(private readonly step: () => Promise<number>) {}

  get failing(): boolean {
    return this.failures > 0;
  }

  async run(): Promise<void> {
    while (!this.stopped) {
      this.woken = false;
      let restMs: number;
      try {
        restMs = await this.step();
        this.failures = 0;
      } catch (error) {
        restMs = retryDelayMs(this.failures++, error);
      }
      if (restMs > 0 && !this.woken) {
        await this.rest(restMs);
      }
    }
  }

  /** Has the step run now, or again as soon as it ends. */
  wake(): void {
    this.woken = true;
    this.endRest();
  }

  stop(): void {
    this.stopped = true;
    this.wake();
  }

  private rest(restMs: number) {
    return new Promise<void>(resolve => {
      const timer =
        restMs === untilWoken ? undefined : setTimeout(resolve, restMs);
      this.endRest = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
