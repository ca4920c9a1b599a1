// npm run demo -- [--language en|zh] [--port 4870] [--empty]
import {parseArgs} from 'node:util';
import {printMail} from './mailCatcher';
import {seedSample} from './sample';
import {startStandIn} from './standIn/standIn';

async function demo() {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: process.env.PORT || '4870'},
      language: {
        type: 'string',
        default: Intl.DateTimeFormat().resolvedOptions().locale,
      },
      web: {type: 'string'},
      empty: {type: 'boolean'},
    },
  });
  console.log('Starting a server on a database in memory…');
  let ready = false;
  const standIn = await startStandIn({
    port: Number(values.port),
    webDir: values.web,
    onMail: mail => ready && printMail(mail),
  });
  if (!values.empty) {
    console.log('Writing a month of sample trade…');
    const language = values.language.startsWith('zh') ? 'zh' : 'en';
    const {logins} = await seedSample(standIn, {language});
    console.log(
      '\nSign in with a password, or with a code, which will show here:',
    );
    for (const {role, email, password} of logins) {
      console.log(`  ${role.padEnd(9)}${email.padEnd(25)}${password}`);
    }
  }
  ready = true;
  console.log(
    `\nThe demo is ready at ${standIn.url} and keeps nothing once stopped.`,
  );
}

demo().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
