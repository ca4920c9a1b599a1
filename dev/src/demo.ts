import {parseArgs} from 'node:util';
import {printMail} from './mailCatcher';
import {startStandIn} from './standIn/standIn';

const {values} = parseArgs({
  options: {
    port: {type: 'string', default: process.env.PORT ?? '4870'},
    web: {type: 'string'},
    empty: {type: 'boolean'},
  },
});

async function demo() {
  const standIn = await startStandIn({
    port: Number(values.port),
    webDir: values.web,
    onMail: printMail,
  });
  console.log(`The Steelyard demo is at ${standIn.url}. It keeps nothing.`);
}

demo().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
