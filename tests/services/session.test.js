import {createHeadlessPlatform} from '../../dev/testing/createHeadlessPlatform';
import {
  selectCanRecordMovements,
  selectDeviceStatus,
  selectHasSnapshot,
} from '../../src/store/deviceSlice';
import {
  selectHasSessionExpired,
  selectIsAdmin,
  selectIsSignedIn,
} from '../../src/store/sessionSlice';
import {buildOperator} from '../support/builders';
import {installFakeClock, waitUntil} from '../support/clock';
import {
  neverReply,
  replyWithCaptivePortal,
  replyWithError,
} from '../support/replies';
import {bindDevice, signIn, startServices} from '../support/startServices';
import {startTerminal} from '../support/startTerminal';

const POST_REFRESH = 'POST /auth/refresh';

let terminal;

beforeEach(async () => {
  installFakeClock();
  terminal = await startTerminal();
});

test('the app reopens signed in and ready to record, with no network', async () => {
  terminal.platform.network.setOnline(false);

  await terminal.restart();

  expect(terminal.select(selectIsSignedIn)).toBe(true);
  expect(terminal.select(selectCanRecordMovements)).toBe(true);
});

test('concurrent requests with an expired token share one refresh', async () => {
  terminal.server.expireAccessToken();

  await Promise.all([1, 2, 3].map(() => terminal.services.api.get('/me')));

  expect(terminal.countRequests(POST_REFRESH)).toBe(1);
});

test("a request that gets 401 is not resent in the next operator's session", async () => {
  const {server, services} = terminal;
  const restoreRoute = server.on('PATCH /me', async () => {
    restoreRoute();
    await services.session.signOut();
    server.data.operator = buildOperator({name: 'Rui Lopes'});
    server.expireAccessToken();
    await signIn(terminal);
    return replyWithError(401, 'session_ended');
  });

  const request = services.api.patch('/me', {body: {language: 'es'}});

  await expect(request).rejects.toMatchObject({code: 'session_expired'});
});

test('a change of role reaches the app on the next sync', async () => {
  terminal.server.data.operator.role = 'admin';

  await terminal.services.sync.syncNow();

  expect(terminal.select(selectIsAdmin)).toBe(true);
});

describe('with three queued movements and an expired access token', () => {
  let movementIds;

  beforeEach(async () => {
    movementIds = await terminal.queueIssuesOffline(3);
    terminal.server.expireAccessToken();
  });

  test('a refresh is followed by all three', async () => {
    await terminal.reconnect();

    expect(terminal.getStoredIds()).toEqual(movementIds);
  });

  test('a refresh that times out keeps the session', async () => {
    terminal.server.on(POST_REFRESH, neverReply);
    terminal.platform.network.setOnline(true);
    await waitUntil(() => terminal.countRequests('POST /movements') === 1);
    await waitUntil(() => terminal.countRequests(POST_REFRESH) === 1);

    await terminal.advanceTime(15_000);

    expect(terminal.select(selectIsSignedIn)).toBe(true);
    expect(terminal.getSyncStatus()).toMatchObject({
      pendingCount: 3,
      errorCode: 'timeout',
    });
  });

  test.each([
    ['a 503', () => replyWithError(503, 'service_unavailable')],
    ['a 429', () => replyWithError(429, 'too_many_requests')],
    ["a captive portal's 401", () => replyWithCaptivePortal(401)],
  ])('a refresh that gets %s keeps the session', async (_, handler) => {
    terminal.server.on(POST_REFRESH, handler);

    await terminal.reconnect();

    expect(terminal.select(selectIsSignedIn)).toBe(true);
  });

  describe('when the refresh is rejected', () => {
    beforeEach(async () => {
      terminal.server.on(POST_REFRESH, () =>
        replyWithError(401, 'session_ended'),
      );
      await terminal.reconnect();
    });

    test('the session ends and the movements stay queued', () => {
      expect(terminal.select(selectIsSignedIn)).toBe(false);
      expect(terminal.select(selectHasSessionExpired)).toBe(true);
      expect(terminal.getSyncStatus().pendingCount).toBe(3);
    });

    test("the next operator sends them under the first operator's id", async () => {
      const {data} = terminal.server;
      const firstOperatorId = data.operator.id;
      data.operator = buildOperator({name: 'Rui Lopes'});

      await signIn(terminal);

      expect(data.movements).toMatchObject(
        movementIds.map(id => ({id, operatorId: firstOperatorId})),
      );
    });
  });
});

describe('signing out', () => {
  test('ends the session on the server with the refresh token', async () => {
    await terminal.services.session.signOut();
    await waitUntil(() => terminal.countRequests('POST /auth/signout') > 0);

    const [{headers}] = terminal.server.getRequests('POST /auth/signout');
    expect(headers.get('Authorization')).toMatch(/^Bearer refresh-/);
  });

  test('works offline and lasts through a restart', async () => {
    terminal.platform.network.setOnline(false);

    await terminal.services.session.signOut();
    await terminal.restart();

    expect(terminal.select(selectIsSignedIn)).toBe(false);
  });

  test('keeps the binding and the outbox', async () => {
    await terminal.queueIssuesOffline(1);

    await terminal.services.session.signOut();

    expect(terminal.select(selectDeviceStatus)).toBe('approved');
    expect(terminal.getSyncStatus().pendingCount).toBe(1);
  });

  test('is not undone by a refresh that was in flight', async () => {
    terminal.server.expireAccessToken();
    terminal.server.on(POST_REFRESH, async ({next}) => {
      await terminal.services.session.signOut();
      return next();
    });

    await terminal.services.sync.syncNow();
    await terminal.restart();

    expect(terminal.select(selectIsSignedIn)).toBe(false);
  });
});

describe("changing the server's address", () => {
  let movementIds;

  async function moveToServer(serverUrl, serverId) {
    await terminal.services.session.setServerUrl(serverUrl);
    Object.assign(terminal.server.data, {serverId, device: null});
    await terminal.reconnect();
    await signIn(terminal);
    await bindDevice(terminal);
  }

  beforeEach(async () => {
    movementIds = await terminal.queueIssuesOffline(1);
  });

  test('clears the session, the binding and the snapshot', async () => {
    await terminal.services.session.setServerUrl('other.test');
    await terminal.restart();

    expect(terminal.select(selectIsSignedIn)).toBe(false);
    expect(terminal.select(selectDeviceStatus)).toBe('unbound');
    expect(terminal.select(selectHasSnapshot)).toBe(false);
  });

  test('to the same address changes nothing', async () => {
    await terminal.services.session.setServerUrl('PPE.test/');

    expect(terminal.select(selectCanRecordMovements)).toBe(true);
  });

  test('does not send the device token to the new server', async () => {
    await moveToServer('other.test', 'server-2');

    const {headers} = terminal.server.getRequests('POST /devices/bind').at(-1);
    expect(headers.has('X-Device-Token')).toBe(false);
  });

  test("neither shows nor sends another server's movements", async () => {
    await moveToServer('other.test', 'server-2');

    expect(terminal.getStoredIds()).toEqual([]);
    expect((await terminal.services.history.listMovements()).items).toEqual([]);
  });

  test('sends the movements when the same server is reached at a new address', async () => {
    await moveToServer('renamed.test', 'server-1');

    expect(terminal.getStoredIds()).toEqual(movementIds);
  });
});

test("another server at the same address does not receive the first one's movements", async () => {
  await terminal.queueIssuesOffline(1);
  Object.assign(terminal.server.data, {serverId: 'server-2', device: null});
  await terminal.reconnect();

  await bindDevice(terminal);

  expect(terminal.getStoredIds()).toEqual([]);
});

test('tokens that outlive a reinstall are not used with another server', async () => {
  const platform = {
    ...createHeadlessPlatform({serverUrl: 'https://other.test'}),
    secureStorage: terminal.platform.secureStorage,
  };

  const {services} = await startServices({platform, signedIn: false});

  expect(selectIsSignedIn(services.store.getState())).toBe(false);
});
