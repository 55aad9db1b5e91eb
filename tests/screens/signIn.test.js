import {act, screen} from '@testing-library/react-native';
import {createTestPlatform} from '../../dev/testing/createTestPlatform';
import {VALID_CODE} from '../support/defaultRoutes';
import {enterText, pressButton} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {replyWithError} from '../support/replies';

const EMAIL = 'dana@example.com';

async function submitEmail(email) {
  await enterText('Work email', email);
  await pressButton('Send code');
}

async function submitCode(code) {
  await enterText('Six-digit code', code);
}

function dropConnection() {
  throw new TypeError('Network request failed');
}

test('a correct code leads an unbound device to Point Binding', async () => {
  await renderApp({signedIn: false});

  await submitEmail(EMAIL);
  await submitCode(VALID_CODE);

  expect(await screen.findByText('Choose this device’s point')).toBeVisible();
});

test('a pasted code may contain spaces', async () => {
  await renderApp({signedIn: false});

  await submitEmail(EMAIL);
  await submitCode(` ${VALID_CODE.slice(0, 3)} ${VALID_CODE.slice(3)}`);

  expect(await screen.findByText('Choose this device’s point')).toBeVisible();
});

test('a malformed email is reported without a request', async () => {
  const {server} = await renderApp({signedIn: false});

  await submitEmail('dana');

  expect(await screen.findByText(/^Enter an email like/)).toBeVisible();
  expect(server.getRequests('POST /auth/code/request')).toEqual([]);
});

test('a wrong code is reported and cleared for the next try', async () => {
  await renderApp({signedIn: false});

  await submitEmail(EMAIL);
  await submitCode('000001');

  expect(await screen.findByText(/^Wrong code/)).toBeVisible();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a disabled account is reported after the code', async () => {
  const {server} = await renderApp({signedIn: false});
  server.on('POST /auth/code/verify', () =>
    replyWithError(403, 'account_disabled'),
  );

  await submitEmail(EMAIL);
  await submitCode(VALID_CODE);

  expect(await screen.findByText(/^Account disabled/)).toBeVisible();
});

test('without a network, sign-in says that it needs one', async () => {
  const {server} = await renderApp({signedIn: false});
  server.on('POST /auth/code/request', dropConnection);

  await submitEmail(EMAIL);

  expect(
    await screen.findByText('No connection: sign-in needs network'),
  ).toBeVisible();
});

test('a code that did not reach the server is sent again without retyping', async () => {
  const {server} = await renderApp({signedIn: false});
  const restoreConnection = server.on('POST /auth/code/verify', dropConnection);
  await submitEmail(EMAIL);
  await submitCode(VALID_CODE);
  await screen.findByRole('button', {name: 'Try again'});

  restoreConnection();
  await pressButton('Try again');

  expect(await screen.findByText('Choose this device’s point')).toBeVisible();
});

test('a new code cannot be requested right after the first', async () => {
  await renderApp({signedIn: false});

  await submitEmail(EMAIL);

  expect(await screen.findByText(/^Send a new code in 0:/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();
});

test('the passkey button is absent where passkeys are unsupported', async () => {
  const platform = createTestPlatform();
  platform.passkeys.isSupported = () => false;

  await renderApp({signedIn: false, platform});

  expect(screen.queryByRole('button', {name: 'Use a passkey'})).toBeNull();
});

test('a rejected refresh returns to Sign-in with an explanation', async () => {
  const {services} = await renderApp();

  await act(() => services.session.handleRejection());

  expect(screen.getByText(/^Your session has ended/)).toBeVisible();
});

describe('the server address', () => {
  async function renderWithoutServer() {
    const platform = createTestPlatform();
    platform.config = {defaultServerUrl: null, allowsCleartext: false};
    await renderApp({signedIn: false, platform});
  }

  async function submitAddress(address) {
    await enterText('Server address', address);
    await pressButton('Continue');
  }

  test('is asked for first when the build has no default', async () => {
    await renderWithoutServer();

    await submitAddress('ppe.example.com');

    expect(await screen.findByText('Server: ppe.example.com')).toBeVisible();
  });

  test('must be https in a release build', async () => {
    await renderWithoutServer();

    await submitAddress('http://ppe.example.com');

    expect(
      await screen.findByText('The address must start with https://'),
    ).toBeVisible();
  });
});
