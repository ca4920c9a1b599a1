import {
  codeRules,
  email as emailField,
  invalid,
  newPassword,
  parseOrRefuse,
  Refusal,
  type PasswordChange,
} from '@steelyard/ledger';
import * as z from 'zod';
import {inTransaction, statement} from '../db/sql';
import type {Resources, Services} from '../services';
import {redeemCode, type Visitor} from './codes';
import type {Caller} from './identify';
import {minuteMs, quotas} from './quotas';
import {hashPassword, matchesPassword} from './scrypt';
import {endOtherSessions, findSessionByCodeSince} from './sessions';
import {forgive, refund, spend} from './throttle';
import {findAccount, openAccount, readAccount, type Account} from './users';

type Store = Pick<Resources, 'db' | 'now'>;

const storeHash = statement(
  'UPDATE users SET password_hash = $2 WHERE id = $1',
);

async function refuseCommon(password: string): Promise<void> {
  // Loaded here, since few runs of the server need it.
  const {dictionary} = await import('@zxcvbn-ts/language-common');
  const commonest = dictionary['passwords-common']
    .filter(each => each.length >= 8)
    .slice(0, 3_000);
  if (commonest.includes(password.toLowerCase())) {
    throw invalid('password', 'password_common');
  }
}

async function replacePassword(
  {db}: Store,
  {id, email}: Account,
  password: string,
  keptSessionId: string | null,
): Promise<void> {
  const hash = await hashPassword(password);
  await inTransaction(db, async tx => {
    await storeHash(tx, id, hash);
    await endOtherSessions(tx, id, keptSessionId);
    // Whoever forgot the old one has often used up its tries.
    await forgive(tx, quotas.wrongPasswords(email));
  });
}

export const wrongCredentials = (): Refusal =>
  new Refusal('credentials_wrong', 'The email or the password is wrong.');

/** Gives the account that this password opens. */
export async function checkPassword(
  store: Store,
  {email, network}: Visitor,
  password: string,
): Promise<Account> {
  const tries = [
    ...quotas.failuresFromNetwork(network),
    ...quotas.wrongPasswords(email),
  ];
  await spend(store, tries);
  const account = await findAccount(store.db, email);
  if (!(await matchesPassword(password, account?.passwordHash)) || !account) {
    throw wrongCredentials();
  }
  await refund(store, tries);
  return account;
}

async function requireFreshSignIn({db, now}: Store, sessionId: string) {
  const since = new Date(now().getTime() - codeRules.lifeMinutes * minuteMs);
  const [fresh] = await findSessionByCodeSince(db, sessionId, since);
  if (!fresh) {
    throw new Refusal(
      'credentials_wrong',
      'Send currentPassword or a mailed code, or do this within 10 minutes of a sign-in by code.',
    );
  }
}

/** A first password takes proof too, or a borrowed phone would give its account away for good. */
export async function changePassword(
  services: Services,
  {userId, sessionId}: Caller,
  network: string,
  {password, currentPassword, code}: PasswordChange,
): Promise<void> {
  await refuseCommon(password);
  const account = await readAccount(services.db, userId);
  const visitor = {email: account.email, network};
  if (code) {
    await redeemCode(services, visitor, code);
  } else if (currentPassword) {
    await checkPassword(services, visitor, currentPassword);
  } else {
    await requireFreshSignIn(services, sessionId);
  }
  await spend(services, quotas.passwordChanges(userId));
  await replacePassword(services, account, password, sessionId);
}

/** For whoever runs the server: creates or resets an account, and signs its devices out. */
export async function resetPassword(
  store: Store,
  typedEmail: string,
  password: string,
): Promise<void> {
  const {email} = parseOrRefuse(
    z.object({email: emailField, password: newPassword}),
    {
      email: typedEmail,
      password,
    },
  );
  await refuseCommon(password);
  const account = await openAccount(store.db, email, store.now());
  await replacePassword(store, account, password, null);
}
