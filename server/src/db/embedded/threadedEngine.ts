import {Worker} from 'node:worker_threads';
import {engineThreadFile} from '../../paths';
import type {Engine} from './engine';

export interface EngineCall {
  method: keyof Engine;
  input?: unknown;
}

export type EngineAnswer = {result: unknown} | {reason: string};

/** Little but replies lives in its heap; the database's own memory is outside it. */
const resourceLimits = {maxYoungGenerationSizeMb: 6};

/** Hands each call to a `DirectEngine` in a thread of its own. */
export class ThreadedEngine implements Engine {
  private readonly thread: Worker;
  private readonly waiting: ((answer: EngineAnswer) => void)[] = [];

  constructor(folder?: string) {
    this.thread = new Worker(engineThreadFile, {
      workerData: folder,
      resourceLimits,
    }).on('message', answer => this.waiting.shift()!(answer));
  }

  private call<Result>(method: keyof Engine, input?: unknown) {
    this.thread.postMessage({method, input} satisfies EngineCall);
    return new Promise<Result>((resolve, reject) =>
      this.waiting.push(answer =>
        'reason' in answer
          ? reject(new Error(answer.reason))
          : resolve(answer.result as Result),
      ),
    );
  }

  start = () =>
    this.call<void>('start').catch(async error => {
      await this.thread.terminate();
      throw error;
    });

  beginSession = (startupPacket: Uint8Array) =>
    this.call<Uint8Array>('beginSession', startupPacket);

  exchange = (messages: Uint8Array[]) =>
    this.call<Uint8Array>('exchange', messages);

  stop = () => this.call<void>('stop').finally(() => this.thread.terminate());
}
