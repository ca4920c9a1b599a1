import {createHmac, randomBytes, randomInt, timingSafeEqual} from 'node:crypto';
import {codeRules, Refusal, type Language} from '@steelyard/ledger';
import {statement} from '../db/sql';
import {deliver} from '../mail/deliver';
import {codeMail} from '../mail/texts';
import type {Services} from '../services';
import {minuteMs, quotas} from './quotas';
import {refund, spend} from './throttle';
import {openAccount, type Account} from './users';

/** Who is signing in, and from where. */
export interface Visitor {
  email: string;
  network: string;
}

const storeCode = statement(`
  INSERT INTO sign_in_codes (email, salt, code_hash, language, expires_at)
  VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, language = $4, expires_at = $5`);

const findCode = statement<{salt: Buffer; hash: Buffer; expired: boolean}>(`
  SELECT salt, code_hash AS hash, expires_at <= $2 AS expired
  FROM sign_in_codes WHERE email = $1`);

const takeCode = statement<{language: Language}>(
  'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING language',
);

const hashCode = (code: string, salt: Buffer) =>
  createHmac('sha256', salt).update(code).digest();

export async function sendCode(
  services: Services,
  {email, network}: Visitor,
  language: Language,
): Promise<void> {
  const {db, mail, now} = services;
  if (!mail) {
    throw new Refusal(
      'mail_not_set_up',
      'This server has no SMTP_URL, so it cannot send codes. Sign in with a password.',
    );
  }
  const toEmail = quotas.codesToEmail(email);
  await spend(services, [...quotas.codesFromNetwork(network), ...toEmail]);

  const {digits, lifeMinutes} = codeRules;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const salt = randomBytes(16);
  const expiresAt = new Date(now().getTime() + lifeMinutes * minuteMs);
  await storeCode(db, email, salt, hashCode(code, salt), language, expiresAt);

  if (!(await deliver(services, {to: email, ...codeMail(language, code)}))) {
    await refund(services, toEmail);
    throw new Refusal(
      'mail_failed',
      'The mail server did not take the code. Try again.',
    );
  }
}

const wrongCode = () =>
  new Refusal(
    'code_wrong',
    'This is not the code that was last sent, or it has been used.',
  );

/** Uses the code up, and gives the account that it opens. */
export async function redeemCode(
  services: Services,
  {email, network}: Visitor,
  code: string,
): Promise<Account> {
  const {db, now} = services;
  const tries = [
    ...quotas.failuresFromNetwork(network),
    ...quotas.wrongCodes(email),
  ];
  await spend(services, tries);

  const [sent] = await findCode(db, email, now());
  if (!sent || !timingSafeEqual(sent.hash, hashCode(code, sent.salt))) {
    throw wrongCode();
  }
  await refund(services, tries);
  if (sent.expired) {
    throw new Refusal(
      'code_expired',
      'This code has expired. Ask for a new one.',
    );
  }
  const [taken] = await takeCode(db, email, sent.hash);
  if (!taken) {
    throw wrongCode();
  }
  await refund(services, [
    ...quotas.codesFromNetwork(network),
    ...quotas.codesToEmail(email),
  ]);
  return openAccount(db, email, now(), taken.language);
}
