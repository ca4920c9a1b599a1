import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';

interface Cost {
  N: number;
  r: number;
  p: number;
}

const cost: Cost = {N: 2 ** 17, r: 8, p: 1};
const keyBytes = 32;

// A hash holds 128 MiB, nearly as much as the rest of the server. So they take turns.
let lastTurn: Promise<unknown> = Promise.resolve();

function derive(
  password: string,
  salt: Buffer,
  {N, r, p}: Cost,
): Promise<Buffer> {
  const options = {N, r, p, maxmem: 256 * N * r};
  const derived = lastTurn.then(
    () =>
      new Promise<Buffer>((resolve, reject) =>
        scrypt(password, salt, keyBytes, options, (error, key) =>
          error ? reject(error) : resolve(key),
        ),
      ),
  );
  lastTurn = Promise.allSettled([derived]);
  return derived;
}

/** The cost is stored with each hash, so that a later release can raise it. */
const encode = (salt: Buffer, key: Buffer) =>
  [
    'scrypt',
    cost.N,
    cost.r,
    cost.p,
    salt.toString('hex'),
    key.toString('hex'),
  ].join('$');

const matchesNothing = encode(randomBytes(16), randomBytes(keyBytes));

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  return encode(salt, await derive(password, salt, cost));
}

/** Takes as long with no hash as with one, so that time gives no account away. */
export async function matchesPassword(
  password: string,
  stored: string | null | undefined,
): Promise<boolean> {
  const [, N, r, p, salt = '', key = ''] = (stored ?? matchesNothing).split(
    '$',
  );
  const derived = await derive(password, Buffer.from(salt, 'hex'), {
    N: Number(N),
    r: Number(r),
    p: Number(p),
  });
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
