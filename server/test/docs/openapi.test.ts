import {openApiDocument} from '@steelyard/dev/src/openapi/document';
import {endpoints} from '@steelyard/ledger';
import committed from '../../../docs/openapi.json';
import {routes} from '../../src/routes';

test('docs/openapi.json is current; `npm run openapi` writes it again', () => {
  expect(committed).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});

test('every schema that it refers to is in it', () => {
  const referred = [
    ...JSON.stringify(committed).matchAll(/#\/components\/schemas\/([^"]+)/g),
  ].map(([, id]) => id);
  expect(new Set(referred)).toEqual(
    new Set(Object.keys(committed.components.schemas)),
  );
});

test('the server answers exactly the calls that it describes', () => {
  const calls = list =>
    list.map(({method, path}) => `${method} ${path}`).sort();
  expect(calls(routes.map(route => route.endpoint))).toEqual(
    calls(Object.values(endpoints)),
  );
});
