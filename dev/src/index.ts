export {
  Client,
  ok,
  openSession,
  signInByCode,
  type Reply,
  type SignedIn,
} from './client';
export {startMailCatcher, type MailCatcher} from './mailCatcher';
export {scratchDatabase} from './scratchDatabase';
export {
  startStandIn,
  type StandIn,
  type StandInOptions,
} from './standIn/standIn';
export {openStall, type CabbageStall} from './cabbageStall';
export * from './command';
export {startPostgres} from './postgres';
export {Dice, seedSample, type Sample} from './sample';
