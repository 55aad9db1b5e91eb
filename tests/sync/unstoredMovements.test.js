import {getSignaturePath} from '../../src/domain/mediaPaths';
import {rejectAsOutOfStock, replyWithError} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

const POST_MOVEMENT = 'POST /movements';

const refuseAsMalformed = () => replyWithError(422, 'validation_failed');

let terminal;

beforeEach(async () => {
  terminal = await startTerminal({stockQty: 6});
});

async function issueWithReply(handler) {
  const restoreRoute = terminal.server.on(POST_MOVEMENT, handler);
  const movementId = await terminal.issueAndSync({qty: 2});
  restoreRoute();
  return movementId;
}

async function retryMovement(movementId) {
  await terminal.services.movements.retry(movementId);
  await terminal.waitUntilIdle();
}

test.each([
  [404, 'not_found'],
  [409, 'movement_id_conflict'],
  [413, 'payload_too_large'],
  [422, 'validation_failed'],
])('a movement refused with %i %s can be archived', async (status, code) => {
  const movementId = await issueWithReply(() => replyWithError(status, code));

  expect(await terminal.getMovement(movementId)).toMatchObject({
    refusalCode: code,
    canArchive: true,
  });
});

test('a refused movement counts in the stock until it is archived', async () => {
  await issueWithReply(refuseAsMalformed);

  expect(await terminal.getStockQty()).toBe(4);
});

test('a queued movement cannot be archived', async () => {
  const [movementId] = await terminal.queueIssuesOffline(1);

  await terminal.services.movements.archive(movementId);

  expect((await terminal.getMovement(movementId)).archival).toBeNull();
});

test('a movement that awaits an administrator cannot be archived', async () => {
  const movementId = await issueWithReply(rejectAsOutOfStock);

  await terminal.services.movements.archive(movementId);

  expect((await terminal.getMovement(movementId)).archival).toBeNull();
});

test('a rejected movement still awaits an administrator after a Retry that gets 422', async () => {
  const movementId = await issueWithReply(rejectAsOutOfStock);
  terminal.server.on(POST_MOVEMENT, refuseAsMalformed);

  await retryMovement(movementId);

  expect((await terminal.getMovement(movementId)).serverStatus).toBe(
    'rejected',
  );
});

describe('an archived movement', () => {
  let movementId;

  beforeEach(async () => {
    movementId = await issueWithReply(refuseAsMalformed);
    await terminal.services.movements.archive(movementId);
  });

  test('no longer changes the stock', async () => {
    expect(await terminal.getStockQty()).toBe(6);
  });

  test("no longer changes the employee's assignments", async () => {
    const {assignments} = await terminal.services.roster.getEmployeeEquipment(
      terminal.employee.id,
    );

    expect(assignments).toEqual([]);
  });

  test('is not counted as failed', () => {
    expect(terminal.getSyncStatus().failedCount).toBe(0);
  });

  test('names the operator who archived it', async () => {
    const {archival} = await terminal.getMovement(movementId);

    expect(archival.operatorName).toBe('Ana Costa');
  });

  test('keeps its signature after a restart and a sync', async () => {
    await terminal.restart();
    await terminal.services.sync.syncNow();

    const path = getSignaturePath(movementId);
    expect(await terminal.platform.files.exists(path)).toBe(true);
  });

  test('is sent by Retry', async () => {
    await retryMovement(movementId);

    expect(await terminal.getMovement(movementId)).toMatchObject({
      syncState: 'sent',
      voidStatus: null,
    });
  });

  test('is no longer archived once the snapshot reports it as applied', async () => {
    terminal.server.data.movementStatuses = [
      {id: movementId, status: 'applied'},
    ];

    await terminal.services.sync.pullChanges();

    expect((await terminal.getMovement(movementId)).voidStatus).toBeNull();
  });
});
