import {randomUUID} from 'node:crypto';
import {limits, type Language, type User} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

export interface Account extends Omit<User, 'hasPassword'> {
  language: Language;
  passwordHash: string | null;
}

const columns = `id, email, display_name AS "displayName", created_at AS "createdAt",
  language, password_hash AS "passwordHash"`;

const selectById = statement<Account>(
  `SELECT ${columns} FROM users WHERE id = $1`,
);
const selectByEmail = statement<Account>(
  `SELECT ${columns} FROM users WHERE email = $1`,
);

const upsert = statement<Account>(`
  INSERT INTO users AS u (id, email, display_name, language, created_at)
  VALUES ($1, $2, $3, coalesce($4, 'en'), $5)
  ON CONFLICT (email) DO UPDATE SET language = coalesce($4, u.language)
  RETURNING ${columns}`);

export const updateProfile = statement<Account>(`
  UPDATE users SET display_name = coalesce($2, display_name), language = coalesce($3, language)
  WHERE id = $1 RETURNING ${columns}`);

export const readAccount = async (db: Db, userId: string): Promise<Account> =>
  (await selectById(db, userId))[0]!;

export const findAccount = async (
  db: Db,
  email: string,
): Promise<Account | undefined> => (await selectByEmail(db, email))[0];

/** The account of this email, which is made if there is none. */
export async function openAccount(
  db: Db,
  email: string,
  now: Date,
  language?: Language,
): Promise<Account> {
  const name = email.split('@')[0]!.slice(0, limits.nameChars);
  return (await upsert(db, randomUUID(), email, name, language, now))[0]!;
}

export const toUser = (account: Account): User => ({
  id: account.id,
  email: account.email,
  displayName: account.displayName,
  hasPassword: account.passwordHash !== null,
  createdAt: account.createdAt,
});
