import {randomInt} from 'node:crypto';
import type {User} from '@steelyard/ledger';
import type {MailCatcher} from './mailCatcher';

export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed JSON, text for `text/*`, and otherwise a Buffer. */
  body: Body;
}

type HeaderValues = Record<string, string>;

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (type.includes('json')) {
    return JSON.parse(bytes.toString());
  }
  return type.startsWith('text/') ? bytes.toString() : bytes;
}

/** The body of a reply that must be a success. */
export async function ok<Body>(call: Promise<Reply<Body>>): Promise<Body> {
  const {status, body} = await call;
  if (status >= 300) {
    throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** One device that calls the API. Paths are those under `/api/v1`. */
export class Client {
  /** Sent as a proxy would, so that devices don't use up each other's limits. */
  address = `2001:db8:${randomInt(10_000)}:${randomInt(10_000)}::1`;

  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: HeaderValues,
  ): Promise<Reply<Body>> {
    const isFile = ArrayBuffer.isView(body);
    const sent = new Headers({'x-forwarded-for': this.address});
    if (this.token) {
      sent.set('authorization', `Bearer ${this.token}`);
    }
    if (body !== undefined) {
      sent.set(
        'content-type',
        `application/${isFile ? 'octet-stream' : 'json'}`,
      );
    }
    new Headers(headers).forEach((value, name) => sent.set(name, value));
    const response = await fetch(`${this.url}/api/v1${path}`, {
      method,
      headers: sent,
      body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: (await readBody(response)) as Body,
    };
  }

  get = <Body>(path: string) => this.send<Body>('GET', path);
  delete = <Body>(path: string) => this.send<Body>('DELETE', path);
  put = <Body>(path: string, body: unknown) =>
    this.send<Body>('PUT', path, body);
  patch = <Body>(path: string, body: unknown) =>
    this.send<Body>('PATCH', path, body);
  post = <Body>(path: string, body?: unknown, headers?: HeaderValues) =>
    this.send<Body>('POST', path, body, headers);
}

export type SignedIn = Client & {token: string; user: User};

export async function openSession(
  url: string,
  credentials: {email: string; code?: string; password?: string},
): Promise<SignedIn> {
  const {token, user} = await ok<{token: string; user: User}>(
    new Client(url).post('/auth/sessions', credentials),
  );
  return Object.assign(new Client(url), {token, user});
}

export async function signInByCode(
  url: string,
  catcher: MailCatcher,
  email: string,
): Promise<SignedIn> {
  await ok(new Client(url).post('/auth/codes', {email}));
  return openSession(url, {email, code: catcher.codeFor(email)});
}
