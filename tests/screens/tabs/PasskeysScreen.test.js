import {screen, waitFor} from '@testing-library/react-native';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {PasskeysScreen} from '../../../src/screens/tabs/settings/PasskeysScreen';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderApp';
import {startServices} from '../../support/startServices';

const PASSKEY = {
  id: 'passkey-1',
  name: 'Old phone',
  createdAt: '2027-01-02T08:00:00Z',
  lastUsedAt: null,
};

async function renderPasskeys({storedPasskeys = [], ...passkeysAdapter}) {
  const platform = createTestPlatform();
  Object.assign(platform.passkeys, passkeysAdapter);
  const app = await startServices({platform});
  app.server.on('GET /passkeys', () => ({
    items: storedPasskeys,
    nextCursor: null,
  }));
  app.server.on('POST /passkeys/options', () => ({
    publicKey: {challenge: 'Y2hhbGxlbmdl'},
  }));
  app.server.on('POST /passkeys', ({body}) => {
    storedPasskeys.push({...PASSKEY, name: body.name});
    return storedPasskeys.at(-1);
  });
  app.server.on('DELETE /passkeys/{id}', ({params}) => {
    storedPasskeys = storedPasskeys.filter(({id}) => id !== params.id);
  });
  return renderScreen(<PasskeysScreen />, {app});
}

test('an added passkey is listed under the name of this device', async () => {
  await renderPasskeys({create: async () => ({id: 'credential'})});

  await pressButton('Add a passkey');

  expect(await screen.findByText('Test tablet')).toBeOnTheScreen();
});

test('cancelling the system prompt adds nothing', async () => {
  const create = jest.fn(async () => null);
  const {server, services} = await renderPasskeys({create});

  await pressButton('Add a passkey');

  await waitFor(() => expect(create).toHaveBeenCalled());
  await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));
  expect(server.getRequests('POST /passkeys')).toEqual([]);
});

test("the authenticator's refusal is explained", async () => {
  await renderPasskeys({
    create: () => Promise.reject({code: 'passkey_already_exists'}),
  });

  await pressButton('Add a passkey');

  expect(
    await screen.findByText('You already have a passkey on this device.'),
  ).toBeOnTheScreen();
});

test('a device without passkey support cannot add one', async () => {
  await renderPasskeys({isSupported: () => false});

  expect(
    await screen.findByRole('button', {name: 'Add a passkey'}),
  ).toBeDisabled();
});

test('a passkey is removed after a confirmation', async () => {
  await renderPasskeys({storedPasskeys: [PASSKEY]});

  await pressButton('Remove passkey: Old phone');
  await pressButton('Remove');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});
