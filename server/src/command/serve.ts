import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {serverThreadFile} from '../paths';

/**
 * With the heap of 4 GB that it gets on a big machine, V8 lets garbage grow to three times
 * what is in use before it collects; with this one, to about half. A program can set the
 * limit only for a thread that it starts, so the server runs in one.
 */
const resourceLimits = {maxOldGenerationSizeMb: 768};

export async function serve(): Promise<void> {
  const thread = new Worker(serverThreadFile, {resourceLimits, stderr: true});
  // A pipe would stop reading at the first write that fails, and the log would pile up in memory.
  thread.stderr.on('data', text => process.stderr.write(text));
  const [greeting] = await once(thread, 'message');
  // Not `once`: under npm, one Ctrl-C arrives twice.
  const stop = () => thread.postMessage('stop');
  process.on('SIGTERM', stop).on('SIGINT', stop);
  console.log(greeting);
  await new Promise(resolve => thread.on('exit', resolve));
  console.log('Steelyard has stopped.');
}
