// What `serve` runs in a thread. It sends its greeting once it serves, and stops at any message.
import {once} from 'node:events';
import {parentPort} from 'node:worker_threads';
import {hasDatabase} from '../db/embedded/folder';
import {smtpSender} from '../mail/smtp';
import {bundledWebDir} from '../paths';
import {startServer} from '../server';
import {readSettings} from '../settings';
import {placeOf} from './books';
import {log} from './terminal';

const {smtp, ...settings} = readSettings();
const {database} = settings;
if (database.kind === 'embedded' && !hasDatabase(database.dataDir)) {
  console.log('Making a new database…');
}
const server = await startServer({
  ...settings,
  database:
    database.kind === 'embedded' ? {...database, inOwnThread: true} : database,
  mail: smtp && smtpSender(smtp.url, smtp.from),
  webDir: bundledWebDir,
  log,
});
const greeting = [
  `The books are kept in ${placeOf(database)}.`,
  !smtp &&
    'SMTP_URL is not set, so sign-in is by password alone. "steelyard set-password EMAIL" makes an account.',
  `Steelyard is ready at ${server.url}`,
];
parentPort!.postMessage(greeting.filter(Boolean).join('\n'));
await once(parentPort!, 'message');
await server.stop();
