import {screen} from '@testing-library/react-native';
import {
  getRequestBodies,
  openAdminTile,
  serveRecords,
} from '../../support/adminMenu';
import {buildDevice, buildPoint} from '../../support/builders';
import {enterText, pressButton} from '../../support/interactions';
import {replyWithError} from '../../support/replies';

const UNBIND_REQUEST = {
  status: 'approved',
  unbindRequestedAt: '2027-01-10T06:00:00Z',
};

async function openDevice(overrides, handlers) {
  const device = buildDevice(buildPoint(), {name: 'Truck phone', ...overrides});
  const changeDevice = changes => () => Object.assign(device, changes);
  const app = await openAdminTile('Devices', {
    ...serveRecords('devices', [device]),
    'POST /devices/{id}/approve': changeDevice({status: 'approved'}),
    'POST /devices/{id}/reject': changeDevice({status: 'rejected'}),
    'POST /devices/{id}/revoke': changeDevice({status: 'revoked'}),
    'DELETE /devices/{id}/unbind-request': changeDevice({
      unbindRequestedAt: null,
    }),
    ...handlers,
  });
  await pressButton(/Truck phone/);
  return app;
}

test.each(['pending', 'rejected', 'revoked'])(
  'a %s device can be approved',
  async status => {
    await openDevice({status});

    await pressButton('Approve');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  },
);

test('a rejection sends its reason', async () => {
  const {server} = await openDevice();

  await pressButton('Reject');
  await enterText('Reason', 'Not ours');
  await pressButton('Reject device');

  expect(getRequestBodies(server, 'POST /devices/{id}/reject')).toEqual([
    {reason: 'Not ours'},
  ]);
});

test('a device is revoked only after a confirmation', async () => {
  const {server} = await openDevice({status: 'approved'});

  await pressButton('Revoke access');
  expect(server.getRequests('POST /devices/{id}/revoke')).toEqual([]);

  await pressButton('Revoke device');
  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('granting an unbind request revokes the device', async () => {
  await openDevice(UNBIND_REQUEST);

  await pressButton('Unbind');
  await pressButton('Unbind device');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('declining an unbind request leaves the device approved', async () => {
  await openDevice(UNBIND_REQUEST);

  await pressButton('Keep bound');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('unsent movements are pointed out', async () => {
  await openDevice({status: 'approved', pendingCount: 3});

  expect(
    await screen.findByText(/3 movements were not sent yet/),
  ).toBeOnTheScreen();
});

test('a failed approval is shown', async () => {
  await openDevice(
    {},
    {
      'POST /devices/{id}/approve': () =>
        replyWithError(503, 'service_unavailable'),
    },
  );

  await pressButton('Approve');

  expect(await screen.findByText(/server is unavailable/)).toBeOnTheScreen();
});
