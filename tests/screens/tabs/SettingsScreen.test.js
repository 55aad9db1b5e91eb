import {screen, waitFor} from '@testing-library/react-native';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {SettingsScreen} from '../../../src/screens/tabs/settings/SettingsScreen';
import {selectThemePreference} from '../../../src/store/preferencesSlice';
import {selectIsSignedIn} from '../../../src/store/sessionSlice';
import {buildOperator} from '../../support/builders';
import {pressButton, pressControl} from '../../support/interactions';
import {renderScreen} from '../../support/renderApp';
import {replyWithError} from '../../support/replies';
import {startTerminal} from '../../support/startTerminal';

const renderSettings = options => renderScreen(<SettingsScreen />, options);

async function renderWithQueuedMovement() {
  const terminal = await startTerminal({platform: createTestPlatform()});
  await terminal.queueIssuesOffline(1);
  return renderSettings({app: terminal});
}

function renderAsAdmin() {
  return renderSettings({
    data: {operator: buildOperator({role: 'admin', dailyEmailEnabled: true})},
  });
}

test.each([
  ['operator', 'Ana Costa'],
  ['point', 'Main storeroom'],
  ['version', 'Kitpoint 1.0.0'],
  ['sync state', 'All synced'],
])('the screen shows the %s', async (subject, text) => {
  await renderSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('choosing a theme stores it', async () => {
  const {services} = await renderSettings();

  await pressButton(/Theme/);
  await pressControl('radio', 'Dark');

  await waitFor(() =>
    expect(selectThemePreference(services.store.getState())).toBe('dark'),
  );
});

test('choosing a language translates the screen, also offline', async () => {
  await renderWithQueuedMovement();

  await pressButton(/Language/);
  await pressControl('radio', 'Español');

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

test("choosing a language sets the language of the operator's emails", async () => {
  const {server} = await renderSettings();

  await pressButton(/Language/);
  await pressControl('radio', 'Español');

  await waitFor(() =>
    expect(server.getRequests('PATCH /me')[0].body).toEqual({language: 'es'}),
  );
});

test('an operator has no daily email switch', async () => {
  await renderSettings();

  expect(screen.queryByRole('switch')).toBeNull();
});

test('an administrator turns the daily email off', async () => {
  const {server} = await renderAsAdmin();
  server.on('PATCH /me', ({body}) => Object.assign(server.data.operator, body));

  await pressControl('switch', 'Daily email');

  await waitFor(() =>
    expect(server.data.operator.dailyEmailEnabled).toBe(false),
  );
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

test('the daily email switch goes back when saving fails', async () => {
  const {server} = await renderAsAdmin();
  server.on('PATCH /me', () => replyWithError(500, 'internal_error'));

  await pressControl('switch', 'Daily email');

  await screen.findByRole('alert');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('an unbind request waits for an administrator', async () => {
  await renderSettings();

  await pressButton(/Unbind this device/);
  await pressButton('Send request');

  expect(
    await screen.findByText('Waiting for an administrator'),
  ).toBeOnTheScreen();
});

test('an unbind request can be withdrawn', async () => {
  const {server} = await renderSettings();
  await pressButton(/Unbind this device/);
  await pressButton('Send request');

  await pressButton(/Unbinding requested/);
  await pressButton('Withdraw request');

  await screen.findByText('Unbind this device');
  expect(server.data.device.unbindRequestedAt).toBeNull();
});

test('unbinding is unavailable while a movement is queued', async () => {
  await renderWithQueuedMovement();

  expect(
    screen.getByText('Available once the queued movements are sent'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Unbind this device/})).toBeNull();
});

test('a device that is not approved cannot ask to be unbound', async () => {
  await renderSettings({deviceStatus: 'pending'});

  expect(screen.queryByText('Unbind this device')).toBeNull();
});

test('signing out with a queued movement needs a confirmation', async () => {
  const {select} = await renderWithQueuedMovement();

  await pressButton('Sign out');
  expect(select(selectIsSignedIn)).toBe(true);
  await pressButton('Sign out anyway');

  await waitFor(() => expect(select(selectIsSignedIn)).toBe(false));
});
