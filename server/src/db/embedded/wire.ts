import {Duplex} from 'node:stream';
import type {Engine} from './engine';

// A startup packet has no type byte: it opens with its length, whose first byte is 0.
const startup = '\0';
const terminate = 'X';
const wantsReply = new Set([startup, 'S', 'Q', 'H']);

/** Stands where pg expects a socket. pg writes one whole message at a time. */
export class Wire extends Duplex {
  private unsent: Buffer[] = [];

  constructor(private readonly engine: Engine) {
    super();
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}
  ref() {}
  unref() {}
  override _read() {}

  override _write(message: Buffer, _: string, done: (error?: Error) => void) {
    const type = String.fromCharCode(message[0]!);
    if (type !== terminate) {
      this.unsent.push(message);
    }
    if (!wantsReply.has(type)) {
      return done();
    }
    const messages = this.unsent.splice(0);
    const answered =
      type === startup
        ? this.engine.beginSession(message)
        : this.engine.exchange(messages);
    answered.then(
      reply => {
        // A turn of the event loop lets waiting requests in, to share the next commit.
        setImmediate(() => this.push(reply));
      },
      error =>
        setImmediate(() =>
          this.destroy(Object.assign(error, {severity: 'FATAL'})),
        ),
    );
    // Not once it is answered: the engine must have the next statement when it ends this one.
    done();
  }

  override _final(done: () => void) {
    setImmediate(() => this.push(null));
    done();
  }
}
