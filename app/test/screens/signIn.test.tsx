import {startStandIn} from '@steelyard/dev';
import {fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {memoryDevice} from '../support/memoryDevice';
import {failOnLoggedErrors, faultsOnScreen} from '../support/phoneFaults';

failOnLoggedErrors();

let server;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.stop());

async function press(name) {
  const button = await screen.findByRole('button', {name});
  expect(faultsOnScreen()).toEqual([]);
  fireEvent.press(button);
}
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new phone is given its server, signs in by mailed code and opens a new stall', async () => {
  render(<App device={memoryDevice()} />);

  await press('Set the server');
  await type('Server address', 'not an address');
  await press('Connect');
  expect(
    await screen.findByText(/not the address of a Steelyard server/),
  ).toBeVisible();
  await type('Server address', server.url);
  await press('Connect');

  await type('Email', 'wang@example.com');
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', server.mail.codeFor('wang@example.com'));

  await press('New stall');
  await type('Stall name', 'North Stall');
  await press('Create stall');

  await screen.findByRole('button', {name: 'North Stall, switch stall'});
  fireEvent.press(screen.getByRole('tab', {name: 'Selling'}));
  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeSelected();
});
