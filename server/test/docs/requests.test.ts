import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ok, testServer} from '../support';

const server = testServer();

test('the requests in http/ play a morning from the top', async () => {
  const file = readFileSync(
    join(__dirname, '../../../http/morning.http'),
    'utf8',
  );
  const [, email] = /^@email = (.+)$/m.exec(file);
  const replies = {};
  const variables = {
    api: () => '',
    email: () => email,
    code: () => server.mail.codeFor(email),
    $guid: randomUUID,
  };
  const valueOf = (_, name) =>
    variables[name]?.() ??
    name
      .replace('.response.body.$', '')
      .match(/\w+/g)
      .reduce((value, key) => value[key], replies);

  for (const request of file.split(/^###.*\n/m).slice(1)) {
    const [head, body] = request
      .replace(/{{(.+?)}}/g, valueOf)
      .trim()
      .split('\n\n');
    const [, method, path] = /^(GET|POST) (\S+)$/m.exec(head);
    const headers = [...head.matchAll(/^([\w-]+): (.+)$/gm)].map(match =>
      match.slice(1),
    );
    replies[/@name (\w+)/.exec(head)?.[1]] = await ok(
      server
        .client()
        .send(
          method,
          path,
          body && Buffer.from(body),
          Object.fromEntries(headers),
        ),
    );
  }
  expect(replies).toMatchObject({
    statement: {closingCents: 2000},
    profit: {salesCents: 6000, cashShortCents: 100, profitCents: 2300},
  });
});
