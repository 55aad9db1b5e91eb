import {buildEmployee, buildIssueInput} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {failConnection, replyWithError} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

const POST_MOVEMENT = 'POST /movements';
const LONGEST_RETRY_DELAY_MS = 600_000;

const replyWithInternalError = () => replyWithError(500, 'internal_error');

let terminal;

beforeEach(async () => {
  installFakeClock();
  terminal = await startTerminal();
});

/** Queues one issue for each of `movementCount` new employees, offline. */
async function queueIndependentIssues(movementCount) {
  const employees = Array.from({length: movementCount}, () => buildEmployee());
  terminal.server.data.employees.push(...employees);
  await terminal.services.sync.pullChanges();
  terminal.platform.network.setOnline(false);
  const movementIds = [];
  for (const employee of employees) {
    const input = buildIssueInput(employee, terminal.item);
    movementIds.push(await terminal.services.movements.confirm(input));
  }
  return movementIds;
}

function failMovements(movementIds, handler = replyWithInternalError) {
  return terminal.server.on(POST_MOVEMENT, ({body, next}) =>
    movementIds.includes(body.id) ? handler() : next(),
  );
}

async function advanceToThirdAttempt() {
  await terminal.advanceTime(5_000);
  await terminal.advanceTime(30_000);
}

async function advanceByRetries(retryCount) {
  for (let index = 0; index < retryCount; index += 1) {
    await terminal.advanceTime(LONGEST_RETRY_DELAY_MS);
  }
}

test('an independent movement waits until the third 500', async () => {
  const [firstId] = await queueIndependentIssues(2);
  failMovements([firstId]);

  await terminal.reconnect();
  await terminal.advanceTime(5_000);

  expect(terminal.getStoredIds()).toEqual([]);
});

test.each([
  ['a 502', () => new Response('Bad Gateway', {status: 502})],
  ['a 503', () => replyWithError(503, 'service_unavailable')],
  ['a 504', () => new Response('Gateway Timeout', {status: 504})],
  ["a proxy's 500", () => new Response('Proxy Error', {status: 500})],
])('%s never changes the order', async (_, handler) => {
  const [firstId] = await queueIndependentIssues(2);
  failMovements([firstId], handler);

  await terminal.reconnect();
  await advanceByRetries(5);

  expect(terminal.getStoredIds()).toEqual([]);
});

test('a second failing movement stalls as soon as the first did', async () => {
  const [firstId, secondId, thirdId] = await queueIndependentIssues(3);
  failMovements([firstId, secondId]);

  await terminal.reconnect();
  await advanceToThirdAttempt();
  await advanceToThirdAttempt();

  expect(terminal.getStoredIds()).toEqual([thirdId]);
});

describe('with a stalled movement before an independent one', () => {
  let stalledId;
  let independentId;
  let restoreRoute;

  beforeEach(async () => {
    [stalledId, independentId] = await queueIndependentIssues(2);
    restoreRoute = failMovements([stalledId]);
    await terminal.reconnect();
    await advanceToThirdAttempt();
  });

  test('the independent one is sent', async () => {
    expect(await terminal.getSyncState(independentId)).toBe('sent');
  });

  test('the stalled one stays queued however often it fails', async () => {
    await advanceByRetries(10);

    expect(await terminal.getSyncState(stalledId)).toBe('queued');
  });

  test('the stalled one is sent once the server accepts it', async () => {
    restoreRoute();

    await advanceByRetries(1);

    expect(await terminal.getMovement(stalledId)).toMatchObject({
      syncState: 'sent',
      isStalled: false,
    });
  });

  test('a new movement does not wait after a restart', async () => {
    await terminal.restart();

    const movementId = await terminal.issueAndSync();

    expect(await terminal.getSyncState(movementId)).toBe('sent');
  });

  test('a new movement gets its first retry after 5 s', async () => {
    await advanceByRetries(5);
    const restoreConnection = terminal.server.on(POST_MOVEMENT, failConnection);
    const movementId = await terminal.issueAndSync();
    restoreConnection();

    await terminal.advanceTime(5_000);

    expect(await terminal.getSyncState(movementId)).toBe('sent');
  });
});

test("an employee's movements reach the server in order after a stall", async () => {
  const movementIds = await terminal.queueIssuesOffline(2);
  const restoreRoute = failMovements([movementIds[0]]);
  await terminal.reconnect();
  await advanceByRetries(5);

  restoreRoute();
  await advanceByRetries(1);

  expect(terminal.getStoredIds()).toEqual(movementIds);
});

describe('with two stalled movements', () => {
  let movementIds;

  beforeEach(async () => {
    movementIds = await queueIndependentIssues(2);
    failMovements(movementIds);
    await terminal.reconnect();
    await advanceByRetries(10);
  });

  test('a run stops at the first one that fails again', async () => {
    const requestCount = terminal.countRequests(POST_MOVEMENT);

    await terminal.services.sync.sendOutbox();

    expect(terminal.countRequests(POST_MOVEMENT)).toBe(requestCount + 1);
  });

  test('the later one is sent although the earlier one still fails', async () => {
    terminal.server.on(POST_MOVEMENT, ({body, next}) =>
      body.id === movementIds[1] ? {id: body.id, status: 'applied'} : next(),
    );

    await advanceByRetries(2);

    expect(await terminal.getSyncState(movementIds[1])).toBe('sent');
  });
});
