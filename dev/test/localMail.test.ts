import {catchMailIfLocal} from '../src/localMail';

test.each([
  [{}, true],
  [{HOST: '0.0.0.0'}, false],
  [{TRUST_PROXY: '1'}, false],
  [{SMTP_URL: 'smtp://127.0.0.1:2525'}, false],
])('with %j, mail is shown in the terminal: %s', async (settings, shown) => {
  jest.replaceProperty(process, 'env', {
    HOST: '',
    TRUST_PROXY: '',
    SMTP_URL: '',
    ...settings,
  });
  const say = jest.spyOn(console, 'log').mockImplementation().mockClear();
  const catcher = await catchMailIfLocal();
  await catcher?.stop();
  expect(process.env.SMTP_URL === catcher?.url).toBe(shown);
  expect(say).toHaveBeenCalledTimes(Number(shown));
});
