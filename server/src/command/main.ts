#!/usr/bin/env node
import {program} from 'commander';
import {description, version} from '../../../package.json';
import {reasonOf} from '../failure';
import {serve} from './serve';

// A log on a full disk, or a closed pipe, must not stop the server.
process.stderr.on('error', () => {});

// Loaded when asked for, or `serve` would hold all of the server in memory twice.
const books = () => import('./books');

const settingsHelp = `
Settings, from the environment or a .env file in this folder:
  PORT, HOST           where to serve (4870, 127.0.0.1)
  DATABASE_URL         a PostgreSQL server (the embedded database)
  DATA_DIR             the embedded database and its backups (your data folder)
  SMTP_URL, MAIL_FROM  how codes and invites are mailed (passwords only)
  TRUST_PROXY          how many proxies stand in front (none)`;

program
  .name('steelyard')
  .description(description)
  .version(version)
  .showHelpAfterError('Run "steelyard --help" to see what it takes.')
  .addHelpText('after', settingsHelp);
program
  .command('serve')
  .description('serve the API and the computer version (the default)')
  .action(serve);
program
  .command('set-password <email>')
  .description('create an account, or reset its password')
  .action(async email => (await books()).setPassword(email));
program
  .command('verify')
  .description('work out every stored balance again, and compare')
  .action(async () => (await books()).verifyBooks());
program
  .command('backup [file]')
  .description('write all the books to one new file')
  .action(async file => (await books()).backUpBooks(file));
program
  .command('restore <file>')
  .description('load a backup into an empty database, and verify it')
  .action(async file => (await books()).restoreBooks(file));

const words = process.argv.slice(2);
try {
  await program.parseAsync(words.length ? words : ['serve'], {from: 'user'});
} catch (error) {
  const isBug = error instanceof TypeError || error instanceof ReferenceError;
  console.error(isBug ? error : `steelyard: ${reasonOf(error).split('\n')[0]}`);
  process.exitCode = 1;
}
