import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';

const problem = (status, code) => ({
  status,
  type: 'application/problem+json',
  body: JSON.stringify({status, code, title: code, detail: code}),
});

/** What answers in the server's place. */
const impostors = {
  loginPage: {status: 200, type: 'text/html', body: '<h1>Market Wi-Fi</h1>'},
  firewall: {status: 403, type: 'text/html', body: '<h1>Blocked</h1>'},
  proxyLogin: {status: 401, type: 'application/json', body: '{"error":1}'},
  badGateway: {status: 502, type: 'text/html', body: '<h1>Bad Gateway</h1>'},
  tooMany: problem(429, 'too_many_requests'),
  unavailable: problem(503, 'unavailable'),
};

export const faults = [
  'loseRequest',
  'loseReply',
  'delayRequest',
  'delayReply',
  'repeat',
  'arriveLate',
  ...(Object.keys(impostors) as (keyof typeof impostors)[]),
] as const;
export type Fate = (typeof faults)[number] | 'pass';

export interface Call {
  method: string;
  path: string;
  token: string | undefined;
  text: string;
}

/** The air between a device and the server: a real HTTP proxy that fails as told. */
export async function startLink(serverUrl: string) {
  const agent = new http.Agent({keepAlive: true});
  const address = `2001:db8:${randomInt(10_000)}:${randomInt(10_000)}::1`;
  const unanswered = new Set<http.ServerResponse>();
  const strays = new Set<Promise<unknown>>();

  async function forward(req, body, signal?: AbortSignal) {
    const {method, url} = req;
    const headers = {...req.headers, 'x-forwarded-for': address};
    const sent = http.request(serverUrl + url, {
      method,
      headers,
      agent,
      signal,
    });
    sent.on('error', () => {});
    const [reply] = await once(sent.end(body), 'response');
    return {reply, bytes: await buffer(reply)};
  }

  function track(call: Promise<unknown>) {
    const stray = call.catch(() => {}).then(() => strays.delete(stray));
    strays.add(stray);
  }

  async function carry(req, res) {
    const hungUp = new AbortController();
    res.on('close', () => res.writableEnded || hungUp.abort());
    const body = await buffer(req);
    const token = req.headers.authorization?.replace('Bearer ', '');
    const call = {method: req.method, path: req.url, token, text: `${body}`};
    link.calls.push(call);
    const fate = link.down ? 'loseRequest' : await link.fate(call);

    if (fate in impostors) {
      const {status, type, body: page} = impostors[fate];
      return res.writeHead(status, {'content-type': type}).end(page);
    }
    if (fate === 'repeat' || fate === 'arriveLate') {
      if (req.method !== 'GET') {
        track(sleep(link.delayMs()).then(() => forward(req, body)));
      }
    }
    if (fate === 'loseRequest' || fate === 'arriveLate') {
      return res.destroy();
    }
    if (fate === 'delayRequest') {
      await sleep(link.delayMs());
    }
    const signal = req.method === 'GET' ? hungUp.signal : undefined;
    const {reply, bytes} = await forward(req, body, signal);
    if (fate === 'delayReply') {
      await sleep(link.delayMs());
    }
    link.bytesReceived += bytes.length;
    return fate === 'loseReply'
      ? res.destroy()
      : res.writeHead(reply.statusCode, reply.headers).end(bytes);
  }

  const proxy = http.createServer((req, res) => {
    unanswered.add(res.on('close', () => unanswered.delete(res)));
    const carried = carry(req, res).catch(() => res.destroy());
    if (req.method !== 'GET') {
      track(carried);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${(proxy.address() as {port: number}).port}`,
    calls: [] as Call[],
    bytesReceived: 0,
    down: false,
    fate: (_call: Call): Fate | Promise<Fate> => 'pass',
    delayMs: () => 50,
    cut() {
      link.down = true;
      unanswered.forEach(res => res.writableEnded || res.destroy());
    },
    /** Resolves once no write is still on its way to the server. */
    async drained() {
      while (strays.size > 0) {
        await Promise.all(strays);
      }
    },
    async stop() {
      proxy.close();
      proxy.closeAllConnections();
      agent.destroy();
    },
  };
  return link;
}
export type Link = Awaited<ReturnType<typeof startLink>>;
