import {hasDatabase} from '../db/embedded/folder';
import {smtpSender} from '../mail/smtp';
import {bundledWebDir} from '../paths';
import {startServer} from '../server';
import {readSettings} from '../settings';
import {placeOf} from './books';
import {log} from './terminal';

export async function serve(): Promise<void> {
  const {smtp, ...settings} = readSettings();
  const {database} = settings;
  if (database.kind === 'embedded' && !hasDatabase(database.dataDir)) {
    console.log('Making a new database…');
  }
  const server = await startServer({
    ...settings,
    mail: smtp && smtpSender(smtp.url, smtp.from),
    webDir: bundledWebDir,
    log,
  });
  // Not `once`: under npm, one Ctrl-C arrives twice.
  const toldToStop = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  console.log(`The books are kept in ${placeOf(database)}.`);
  if (!smtp) {
    console.log(
      'SMTP_URL is not set, so sign-in is by password alone. "steelyard set-password EMAIL" makes an account.',
    );
  }
  console.log(`Steelyard is ready at ${server.url}`);
  await toldToStop;
  await server.stop();
  console.log('Steelyard has stopped.');
}
