import {toMoment} from '@steelyard/ledger';
import type {Device} from '../../services/device/Device';
import type {Store} from '../state';
import {clockCorrected} from '../state/session';
import {ticked} from '../state/status';

const minuteMs = 60_000;

/** The device's clock, corrected by the server's. */
export class Clock {
  private timer?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(
    private readonly device: Device,
    private readonly store: Store,
  ) {}

  now = (): string => toMoment(this.nowMs());

  /** Makes a call whose reply tells the time, and learns from it. */
  async learnFrom<Reply extends {now: string}>(call: () => Promise<Reply>) {
    const sentMs = this.device.nowMs();
    const reply = await call();
    // The server read its clock at some time between the two readings of ours.
    const serverMs = Date.parse(reply.now);
    const leastMs = serverMs - this.device.nowMs();
    const {clockOffsetMs} = this.store.getState().session;
    if (clockOffsetMs < leastMs || clockOffsetMs > serverMs - sentMs) {
      this.store.dispatch(clockCorrected(leastMs));
    }
    this.tick();
    return reply;
  }

  /** Tells the store the minute, now and at the start of each one. */
  tick = (): void => {
    clearTimeout(this.timer);
    const nowMs = this.nowMs();
    const intoMinuteMs = nowMs % minuteMs;
    this.store.dispatch(ticked(toMoment(nowMs - intoMinuteMs)));
    if (!this.stopped) {
      this.timer = setTimeout(this.tick, minuteMs - intoMinuteMs);
    }
  };

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private nowMs() {
    return this.device.nowMs() + this.store.getState().session.clockOffsetMs;
  }
}
