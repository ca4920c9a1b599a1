import {serverAddress} from '../../src/services/backend';

test.each([
  [' Market.Example.com/ ', 'https://market.example.com'],
  ['HTTPS://example.com:8443/steelyard', 'https://example.com:8443/steelyard'],
  ['localhost:4870', 'http://localhost:4870'],
  ['http://[::1]:4870', 'http://[::1]:4870'],
])('the server address %j is %s', (typed, address) => {
  expect(serverAddress(typed)).toBe(address);
});

test.each([
  ['http://192.168.1.5:4870', 'insecure_address'],
  ['http://localhost.example.com', 'insecure_address'],
  ['http://localhost@example.com', 'bad_address'],
  ['ftp://example.com', 'bad_address'],
  ['', 'bad_address'],
])('the server address %j is refused as %s', (typed, code) => {
  expect(() => serverAddress(typed)).toThrow(code);
});
