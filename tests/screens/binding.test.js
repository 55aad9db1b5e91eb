import {act, screen} from '@testing-library/react-native';
import {createTestPlatform} from '../../dev/testing/createTestPlatform';
import {buildPoint} from '../support/builders';
import {
  enterText,
  pressButton,
  pressControl,
  scanCode,
} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {replyWithError} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

const store = buildPoint({name: 'North Gate Store', code: 'NG-01'});
const truck = buildPoint({name: 'Field Truck 3', code: 'FT-03'});

const findHome = () => screen.findByRole('button', {name: 'Identify employee'});

function renderUnboundApp(options) {
  return renderApp({
    deviceStatus: 'unbound',
    data: {points: [store, truck]},
    ...options,
  });
}

async function changeDevice({server, services}, changes) {
  Object.assign(server.data.device, changes);
  await act(() => services.sync.syncNow());
}

describe('Point Binding', () => {
  test('requests approval for the chosen point', async () => {
    const {server} = await renderUnboundApp();

    await pressControl('radio', /Field Truck 3/);
    await pressButton('Request approval');

    expect(await screen.findByText('Waiting for approval')).toBeVisible();
    expect(server.data.device.pointId).toBe(truck.id);
  });

  test('does not request a point that the search has hidden', async () => {
    await renderUnboundApp();
    await pressControl('radio', /Field Truck 3/);

    await enterText('Search by name or code', 'north');

    expect(await screen.findByText('Choose a point first')).toBeVisible();
  });

  test('requests approval for a scanned point', async () => {
    const {server} = await renderUnboundApp();

    await scanCode('Scan point QR code', 'kitpoint:point:FT-03');

    expect(await screen.findByText('Waiting for approval')).toBeVisible();
    expect(server.data.device.pointId).toBe(truck.id);
  });

  test('reports a QR code that is not a point’s', async () => {
    await renderUnboundApp();

    await scanCode('Scan point QR code', 'https://example.com');

    expect(
      await screen.findByText(/doesn’t belong to an open point/),
    ).toBeVisible();
  });

  test('shows a failed request', async () => {
    const {server} = await renderUnboundApp();
    server.on('POST /devices/bind', () =>
      replyWithError(409, 'point_inactive'),
    );

    await pressControl('radio', /Field Truck 3/);
    await pressButton('Request approval');

    expect(await screen.findByText('This point is closed.')).toBeVisible();
  });

  test('leads an administrator to the admin screens', async () => {
    await renderUnboundApp({role: 'admin'});

    await pressButton('Admin');

    expect(await screen.findByRole('heading', {name: 'Admin'})).toBeVisible();
  });

  test('offers an operator no admin screens', async () => {
    await renderUnboundApp();
    await screen.findByText('Field Truck 3');

    expect(screen.queryByRole('button', {name: 'Admin'})).toBeNull();
  });
});

describe('a pending device', () => {
  test('moves on to Home when it is approved', async () => {
    const app = await renderApp({deviceStatus: 'pending'});

    await changeDevice(app, {status: 'approved'});

    expect(await findHome()).toBeVisible();
  });

  test('can be approved by an administrator who holds it', async () => {
    await renderApp({deviceStatus: 'pending', role: 'admin'});

    await pressButton('Approve this device');

    expect(await findHome()).toBeVisible();
  });

  test('shows the reason of a rejection', async () => {
    const app = await renderApp({deviceStatus: 'pending'});

    await changeDevice(app, {
      status: 'rejected',
      rejectReason: 'Not a company tablet',
    });

    expect(await screen.findByText('Not a company tablet')).toBeVisible();
  });

  test('can request another point', async () => {
    await renderApp({deviceStatus: 'pending', data: {points: [store, truck]}});

    await pressButton('Choose another point');
    await pressControl('radio', /Field Truck 3/);
    await pressButton('Request approval');

    expect(
      await screen.findByRole('heading', {name: 'Waiting for approval'}),
    ).toBeVisible();
    expect(screen.getByText('Field Truck 3')).toBeVisible();
  });

  test('offers a retry when its first snapshot fails', async () => {
    const app = await renderApp({deviceStatus: 'pending'});
    const restoreSnapshot = app.server.on('GET /snapshot', () =>
      replyWithError(500, 'internal_error'),
    );
    await changeDevice(app, {status: 'approved'});
    await screen.findByText('This device isn’t ready yet');

    restoreSnapshot();
    await pressButton('Try again');

    expect(await findHome()).toBeVisible();
  });
});

test('a revoked device returns to Point Binding and says that its movements are kept', async () => {
  const terminal = await startTerminal({platform: createTestPlatform()});
  await terminal.queueIssuesOffline(3);
  await renderApp({app: terminal});

  terminal.server.data.device.status = 'revoked';
  await act(() => terminal.reconnect());

  expect(await screen.findByText(/removed from its point/)).toBeVisible();
  expect(screen.getByText(/^3 movements are kept/)).toBeVisible();
});

test('a deactivated point blocks movements', async () => {
  const {server, services} = await renderApp();

  server.data.points[0].active = false;
  await act(() => services.sync.syncNow());

  expect(await screen.findByText('This point is closed')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Identify employee'})).toBeNull();
});
