import {ok, testServer} from '../support';
import {invite, keptLog, newEmail, outcome, stallRequest} from './support';
import {resetPassword} from '../../src/auth/passwords';
import {smtpSender} from '../../src/mail/smtp';

describe('with a mail server that sometimes refuses', () => {
  const {log, lines} = keptLog();
  const refused = [];
  let refusing = false;
  const server = testServer({
    log,
    mail: {
      async send(mail) {
        if (refusing) {
          refused.push(mail);
          throw Object.assign(new Error(`554 Spam: ${mail.text}`), {
            responseCode: 554,
            response: mail.text,
          });
        }
        await smtpSender(server.mail.url, 'steelyard@example.com').send(mail);
      },
    },
  });
  afterEach(() => {
    refusing = false;
  });

  test('a failed send is reported, and can be tried again at once', async () => {
    const email = newEmail();
    refusing = true;
    expect(outcome(await server.client().post('/auth/codes', {email}))).toBe(
      '502 mail_failed',
    );
    refusing = false;
    expect((await server.signIn(email)).user.email).toBe(email);
  });

  test('an invite whose mail fails says so, and still holds', async () => {
    const owner = await server.signIn();
    const stall = await ok(owner.post('/stalls', stallRequest()));
    refusing = true;
    const member = await ok(
      owner.post(`/stalls/${stall.id}/members`, invite()),
    );
    refusing = false;
    const clerk = await server.signIn(member.inviteEmail);

    expect(member.mailed).toBe(false);
    expect(outcome(await clerk.get(`/stalls/${stall.id}`))).toBe('200');
  });

  test('no code, token or password reaches the log, whatever fails', async () => {
    const password = 'cabbage at dawn';
    const device = await server.signIn();
    const {email} = device.user;
    refusing = true;
    await device.post('/auth/codes', {email});
    await device.post(
      '/auth/sessions',
      Buffer.from(`{"password": ${password}}`),
      {
        'content-type': 'application/json',
      },
    );
    await server.db.query(
      'ALTER TABLE users ADD CONSTRAINT broken CHECK (password_hash IS NULL)',
    );
    const failed = await device.put(`/me/password?token=${device.token}`, {
      password,
    });

    expect(failed.body).toMatchObject({
      status: 500,
      detail: 'The server failed.',
    });
    const written = lines.join('');
    expect(written).toContain('"responseCode":554');
    expect(written).toContain('"constraint":"broken"');
    const secrets = [
      server.mail.codeFor(email),
      /\d{6}/.exec(refused.at(-1).text)[0],
      device.token,
      password,
      'scrypt$',
      email,
    ];
    expect(secrets.filter(secret => written.includes(secret))).toEqual([]);
  });
});

describe('with no mail server', () => {
  const server = testServer({mail: null});

  test('the server says so, and passwords still sign in', async () => {
    const credentials = {email: newEmail(), password: 'cabbage at dawn'};
    await resetPassword(
      server.services,
      credentials.email,
      credentials.password,
    );
    const device = server.client();

    expect((await ok(device.get('/health'))).mail).toBe(false);
    expect(outcome(await device.post('/auth/codes', credentials))).toBe(
      '503 mail_not_set_up',
    );
    expect(outcome(await device.post('/auth/sessions', credentials))).toBe(
      '201',
    );
  });
});
