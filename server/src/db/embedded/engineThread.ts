// What `ThreadedEngine` runs. It answers each call before it takes the next.
import {on} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';
import {reasonOf} from '../../failure';
import {DirectEngine} from './engine';
import type {EngineAnswer, EngineCall} from './threadedEngine';

const engine = new DirectEngine(workerData);
for await (const [call] of on(parentPort!, 'message')) {
  const {method, input}: EngineCall = call;
  const answer: EngineAnswer = await engine[method](input as never).then(
    result => ({result}),
    error => ({reason: reasonOf(error)}),
  );
  parentPort!.postMessage(answer);
}
