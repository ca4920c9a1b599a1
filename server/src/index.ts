export {backUp} from './backup/backup';
export {migrate} from './db/migrate';
export {openDatabase, type Location} from './db/open';
export type {Database} from './db/pool';
export {problemOf} from './http/problem';
export type {Mail, MailSender} from './mail/sender';
export {smtpSender} from './mail/smtp';
export {startServer, type RunningServer, type ServerOptions} from './server';
export type {Services} from './services';
