// `npm start`: the built `steelyard` command, with the mail catcher beside it where that is safe.
import {require as requireTs} from 'tsx/cjs/api';

const {catchMailIfLocal} = requireTs('../dev/src/localMail', import.meta.url);

// npm passes a signal only to the shell that it ran us in, which dies and leaves us running.
const parent = process.ppid;
setInterval(
  () => process.ppid === parent || process.kill(process.pid),
  200,
).unref();

const serves = (process.argv[2] ?? 'serve') === 'serve';
const catcher = serves ? await catchMailIfLocal() : undefined;
await import('../dist/steelyard.mjs');
await catcher?.stop();
