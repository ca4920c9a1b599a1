import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseEnv} from 'node:util';
import envPaths from 'env-paths';
import * as z from 'zod';
import type {Location} from './db/open';
import {Failure} from './failure';

export const defaultHost = '127.0.0.1';

const wholeNumber = (most: number, error: string) =>
  z
    .string()
    .refine(text => /^\d+$/.test(text) && Number(text) <= most, error)
    .transform(Number);

// No message repeats the value, which may hold a password.
const variables = z.object({
  PORT: wholeNumber(65_535, 'a number up to 65535, such as 4870').default(4870),
  HOST: z
    .string()
    .regex(
      /^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i,
      'a name or address of this machine, such as 127.0.0.1',
    )
    .default(defaultHost),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'an address such as postgres://USER:PASSWORD@127.0.0.1/steelyard',
    )
    .optional(),
  DATA_DIR: z.string().default(() => envPaths('steelyard', {suffix: ''}).data),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'an address such as smtps://USER:PASSWORD@smtp.example.com:465',
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/\S@\S/, 'an email address, such as Steelyard <books@example.com>')
    .default('Steelyard <steelyard@localhost>'),
  TRUST_PROXY: wholeNumber(
    20,
    'the number of proxies in front, such as 1',
  ).default(0),
});

export interface Settings {
  port: number;
  host: string;
  database: Location;
  smtp?: {url: string; from: string};
  trustProxy: number;
}

/** From the environment, or else the `.env` file. A setting left empty has its default. */
export function readSettings(env = process.env, file = '.env'): Settings {
  const inFile = existsSync(file)
    ? parseEnv(new TextDecoder().decode(readFileSync(file)))
    : {};
  const given = Object.entries({...inFile, ...env}).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const {data, error} = variables.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Failure(
      error.issues
        .map(({path, message}) => `${path.join()} must be ${message}.`)
        .join(' '),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    database: data.DATABASE_URL
      ? {kind: 'postgres', url: data.DATABASE_URL}
      : {kind: 'embedded', dataDir: resolve(data.DATA_DIR)},
    smtp: data.SMTP_URL
      ? {url: data.SMTP_URL, from: data.MAIL_FROM}
      : undefined,
    trustProxy: data.TRUST_PROXY,
  };
}
