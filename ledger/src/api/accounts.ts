import * as z from 'zod';
import {defineEndpoints, pageOf, pageQuery} from './endpoint';
import * as field from './fields';

export const languages = ['en', 'zh'] as const;
export type Language = (typeof languages)[number];

export const email = field
  .filledText(254)
  .toLowerCase()
  .pipe(z.email('malformed'));

export const codeRules = {digits: 6, lifeMinutes: 10, resendSeconds: 60};

/** Taken exactly as typed, outer spaces included. */
const secret = z
  .string({error: ({input}) => (input == null ? 'required' : 'malformed')})
  .max(1_000, {error: 'too_long', abort: true})
  .refine(value => field.text(1_000).safeParse(value).success, {
    error: 'bad_text',
    abort: true,
  });

export const newPassword = secret
  .refine(value => {
    const chars = [...value].length;
    return chars >= 8 && chars <= 128;
  }, 'password_length')
  .meta({minLength: 8, maxLength: 128});

const code = field.filledText(20).optional();

/** One of `currentPassword` and `code` is needed, but for 10 minutes after a sign-in by code. */
const passwordChange = z.object({
  password: newPassword,
  currentPassword: secret.optional(),
  code,
});
export type PasswordChange = z.infer<typeof passwordChange>;

export const user = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof user>;

export const device = z.object({
  id: z.string(),
  name: z.string(),
  current: z.boolean(),
  createdAt: z.string(),
  lastUsedAt: z.string(),
});
export type Device = z.infer<typeof device>;

export const accountEndpoints = defineEndpoints({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is up, and whether it can mail sign-in codes',
    access: 'public',
    reply: z.object({
      status: z.literal('ok'),
      mail: z.boolean(),
      now: z.string(),
    }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Mail a sign-in code',
    access: 'public',
    status: 202,
    body: z.object({email, language: z.enum(languages).optional()}),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Sign in with a code or a password',
    access: 'public',
    status: 201,
    body: z
      .object({
        email,
        code,
        password: secret.optional(),
        deviceName: field.name.optional(),
      })
      .superRefine((body, context) => {
        if (body.code === undefined && body.password === undefined) {
          field.fault(context, ['code'], 'required');
        }
      }),
    reply: z.object({token: z.string(), user}),
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'Sign this device out',
    access: 'user',
    status: 204,
  },
  listDevices: {
    method: 'GET',
    path: '/auth/sessions',
    summary: 'List the signed-in devices',
    access: 'user',
    query: pageQuery,
    reply: pageOf(device),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/auth/sessions/:id',
    summary: 'Sign another device out',
    access: 'user',
    status: 204,
  },
  readMe: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'user',
    reply: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name or the language of mails',
    access: 'user',
    body: z
      .object({displayName: field.name, language: z.enum(languages)})
      .partial(),
    reply: user,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Set or change the password',
    access: 'user',
    status: 204,
    body: passwordChange,
  },
});
