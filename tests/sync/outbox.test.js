import {selectDeviceStatus} from '../../src/store/deviceSlice';
import {installFakeClock, waitUntil} from '../support/clock';
import {
  failConnection,
  neverReply,
  rejectAsOutOfStock,
  replyWithCaptivePortal,
  replyWithError,
} from '../support/replies';
import {bindDevice} from '../support/startServices';
import {startTerminal} from '../support/startTerminal';

const POST_MOVEMENT = 'POST /movements';

let terminal;

beforeEach(async () => {
  installFakeClock();
  terminal = await startTerminal();
});

test('a movement confirmed online is sent at once', async () => {
  const movementId = await terminal.issueAndSync();

  expect(await terminal.getSyncState(movementId)).toBe('sent');
});

test('a movement confirmed offline is queued', async () => {
  const [movementId] = await terminal.queueIssuesOffline(1);

  expect(await terminal.getSyncState(movementId)).toBe('queued');
  expect(terminal.getSyncStatus().pendingCount).toBe(1);
});

test('reconnecting sends the queued movements in insertion order', async () => {
  const movementIds = await terminal.queueIssuesOffline(3);

  await terminal.reconnect();

  expect(terminal.getStoredIds()).toEqual(movementIds);
  expect(terminal.getSyncStatus().pendingCount).toBe(0);
});

test('retries come after 5 s, 30 s, 2 min and then every 10 min', async () => {
  terminal.server.on(POST_MOVEMENT, failConnection);
  await terminal.issueAndSync();

  for (const delayMs of [5_000, 30_000, 120_000, 600_000, 600_000]) {
    const requestCount = terminal.countRequests(POST_MOVEMENT);
    await terminal.advanceTime(delayMs - 1);
    expect(terminal.countRequests(POST_MOVEMENT)).toBe(requestCount);
    await terminal.advanceTime(1);
    expect(terminal.countRequests(POST_MOVEMENT)).toBe(requestCount + 1);
  }
});

test.each([
  ['a 408', () => replyWithError(408, 'request_timeout')],
  ['a 429', () => replyWithError(429, 'too_many_requests')],
  ['a 500', () => replyWithError(500, 'internal_error')],
  ['a captive portal page', () => replyWithCaptivePortal(200)],
  ['a captive portal 404', () => replyWithCaptivePortal(404)],
  ['an empty 204', () => undefined],
  ['JSON from another service', () => ({ok: true})],
])('%s leaves the movement queued until the retry', async (_, handler) => {
  const restoreRoute = terminal.server.on(POST_MOVEMENT, handler);
  const movementId = await terminal.issueAndSync();
  expect(await terminal.getSyncState(movementId)).toBe('queued');

  restoreRoute();
  await terminal.advanceTime(5_000);

  expect(await terminal.getSyncState(movementId)).toBe('sent');
});

test('a 403 leaves the movement queued', async () => {
  terminal.server.on(POST_MOVEMENT, () => replyWithError(403, 'forbidden'));

  const movementId = await terminal.issueAndSync();

  expect(await terminal.getSyncState(movementId)).toBe('queued');
});

test('a movement that must be retried keeps its successors waiting', async () => {
  const [firstId] = await terminal.queueIssuesOffline(2);
  terminal.server.on(POST_MOVEMENT, ({body, next}) =>
    body.id === firstId ? failConnection() : next(),
  );

  await terminal.reconnect();

  expect(terminal.getStoredIds()).toEqual([]);
});

test('a rejected movement is failed with its reason', async () => {
  terminal.server.on(POST_MOVEMENT, rejectAsOutOfStock);

  const movementId = await terminal.issueAndSync();

  expect(await terminal.getMovement(movementId)).toMatchObject({
    syncState: 'failed',
    serverError: {code: 'out_of_stock', details: {availableQty: 0}},
    canRetry: true,
  });
  expect(terminal.getSyncStatus()).toMatchObject({
    pendingCount: 0,
    failedCount: 1,
  });
});

test('a rejected movement is not retried automatically', async () => {
  terminal.server.on(POST_MOVEMENT, rejectAsOutOfStock);
  await terminal.issueAndSync();

  await terminal.advanceTime(600_000);
  await terminal.services.sync.syncNow();

  expect(terminal.countRequests(POST_MOVEMENT)).toBe(1);
});

test('a rejected movement does not block later ones', async () => {
  const [firstId, secondId] = await terminal.queueIssuesOffline(2);
  terminal.server.on(POST_MOVEMENT, ({body, next}) =>
    body.id === firstId ? rejectAsOutOfStock() : next(),
  );

  await terminal.reconnect();

  expect(await terminal.getSyncState(secondId)).toBe('sent');
});

test('Retry sends the same body again', async () => {
  const restoreRoute = terminal.server.on(POST_MOVEMENT, rejectAsOutOfStock);
  const movementId = await terminal.issueAndSync();
  restoreRoute();

  await terminal.services.movements.retry(movementId);
  await terminal.waitUntilIdle();

  const [original, resend] = terminal.server.getRequests(POST_MOVEMENT);
  expect(resend.body).toEqual(original.body);
  expect(await terminal.getSyncState(movementId)).toBe('sent');
});

test('a rejected movement that an administrator applies becomes sent', async () => {
  terminal.server.on(POST_MOVEMENT, rejectAsOutOfStock);
  const id = await terminal.issueAndSync();

  terminal.server.data.movementStatuses = [{id, status: 'applied'}];
  await terminal.services.sync.pullChanges();

  expect(await terminal.getSyncState(id)).toBe('sent');
});

test('a dismissed movement offers no Retry and is not counted as failed', async () => {
  terminal.server.on(POST_MOVEMENT, rejectAsOutOfStock);
  const id = await terminal.issueAndSync();

  terminal.server.data.movementStatuses = [{id, status: 'dismissed'}];
  await terminal.services.sync.pullChanges();

  expect((await terminal.getMovement(id)).canRetry).toBe(false);
  expect(terminal.getSyncStatus().failedCount).toBe(0);
});

test('a movement that was being sent is queued again after a restart', async () => {
  terminal.server.on(POST_MOVEMENT, neverReply);
  const movementId = await terminal.issue();
  await waitUntil(
    async () => (await terminal.getSyncState(movementId)) === 'sending',
  );

  terminal.platform.network.setOnline(false);
  await terminal.restart();

  expect(await terminal.getSyncState(movementId)).toBe('queued');
});

test('returning to the foreground sends without waiting for the retry', async () => {
  const restoreRoute = terminal.server.on(POST_MOVEMENT, failConnection);
  const movementId = await terminal.issueAndSync();
  await terminal.services.sync.setForeground(false);
  await terminal.waitUntilIdle();
  restoreRoute();

  await terminal.services.sync.setForeground(true);
  await terminal.waitUntilIdle();

  expect(await terminal.getSyncState(movementId)).toBe('sent');
});

describe('with three queued movements on a revoked device', () => {
  let movementIds;

  beforeEach(async () => {
    movementIds = await terminal.queueIssuesOffline(3);
    terminal.server.data.device.status = 'revoked';
    await terminal.reconnect();
  });

  test('the device is revoked and all three stay queued', () => {
    expect(terminal.select(selectDeviceStatus)).toBe('revoked');
    expect(terminal.getSyncStatus().pendingCount).toBe(3);
  });

  test('all three are sent after a new approval', async () => {
    await bindDevice(terminal);

    expect(terminal.getStoredIds()).toEqual(movementIds);
    expect(terminal.getSyncStatus().pendingCount).toBe(0);
  });
});
