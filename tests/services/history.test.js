import {getDay} from '../../src/domain/calendarDays';
import {isOverdue} from '../../src/domain/dueStatus';
import {
  buildAssignment,
  buildIncomingLine,
  buildMovementInput,
  buildOrganisation,
} from '../support/builders';
import {DAY_MS, installFakeClock} from '../support/clock';
import {buildSnapshotPage} from '../support/defaultRoutes';
import {replyWithError} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

const TIME_ZONE = 'America/Sao_Paulo';

let terminal;

beforeEach(async () => {
  installFakeClock(new Date('2027-03-01T22:30:00-03:00'));
  terminal = await startTerminal({
    data: {organisation: buildOrganisation({timeZone: TIME_ZONE})},
  });
});

async function listIds(filters, cursor) {
  const {items} = await terminal.services.history.listMovements(
    filters,
    cursor,
  );
  return items.map(({id}) => id);
}

const listIdsOn = day => listIds({fromDay: day, toDay: day});

async function confirmReturn() {
  const assignment = buildAssignment(terminal.employee, terminal.item);
  return terminal.services.movements.confirm(
    buildMovementInput(terminal.employee, 'return', [
      buildIncomingLine(assignment, {condition: 'good'}),
    ]),
  );
}

describe('an issue on 1 March at 22:30 in São Paulo with a 30-day lifespan', () => {
  let movementId;
  let dueAt;

  beforeEach(async () => {
    movementId = await terminal.issue();
    const {assignments} = await terminal.services.roster.getEmployeeEquipment(
      terminal.employee.id,
    );
    dueAt = assignments[0].dueAt;
  });

  test('is listed under 1 March only', async () => {
    expect(await listIdsOn('2027-03-01')).toEqual([movementId]);
    expect(await listIdsOn('2027-03-02')).toEqual([]);
  });

  test('is due on 31 March', () => {
    expect(getDay(dueAt, TIME_ZONE)).toBe('2027-03-31');
  });

  test('is overdue from 1 April, not on 31 March', () => {
    expect(isOverdue({dueAt}, {today: '2027-03-31', timeZone: TIME_ZONE})).toBe(
      false,
    );
    expect(isOverdue({dueAt}, {today: '2027-04-01', timeZone: TIME_ZONE})).toBe(
      true,
    );
  });
});

describe('on a device whose clock is a day ahead', () => {
  function setServerOffset(offsetMs) {
    terminal.server.on('GET /snapshot', () =>
      buildSnapshotPage(terminal.server.data, {
        serverTime: new Date(Date.now() + offsetMs).toISOString(),
      }),
    );
    return terminal.services.sync.syncNow();
  }

  beforeEach(() => setServerOffset(-DAY_MS));

  test("a movement is listed under the server's day", async () => {
    const movementId = await terminal.issue();

    expect(await listIdsOn('2027-02-28')).toEqual([movementId]);
  });

  test('a reply that waited in the background does not change the offset', async () => {
    terminal.server.on('GET /snapshot', ({next}) => {
      const page = next();
      jest.setSystemTime(Date.now() + DAY_MS / 2);
      return page;
    });
    await terminal.services.sync.syncNow();

    const [movementId] = await terminal.queueIssuesOffline(1);

    const {clockOffsetMs} = await terminal.getMovement(movementId);
    expect(clockOffsetMs).toBe(-DAY_MS);
  });

  test('a movement keeps the offset from before it was confirmed', async () => {
    await terminal.queueIssuesOffline(1);
    await terminal.restart();

    await setServerOffset(0);
    await terminal.reconnect();

    expect(terminal.server.data.movements[0].clockOffsetMs).toBe(-DAY_MS);
  });
});

test('pages list every movement once, newest first', async () => {
  const movementIds = await terminal.queueIssuesOffline(51);

  const {nextCursor} = await terminal.services.history.listMovements();

  const listedIds = [...(await listIds()), ...(await listIds({}, nextCursor))];
  expect(listedIds).toEqual(movementIds.reverse());
});

test('the type filter lists only that type', async () => {
  await terminal.issue();
  const returnId = await confirmReturn();

  expect(await listIds({type: 'return'})).toEqual([returnId]);
});

test('the failed filter lists only failed movements', async () => {
  await terminal.issueAndSync();
  terminal.server.on('POST /movements', () =>
    replyWithError(409, 'out_of_stock', {status: 'rejected'}),
  );
  const failedId = await terminal.issueAndSync();

  expect(await listIds({onlyFailed: true})).toEqual([failedId]);
});

test("a day's counts leave out other days", async () => {
  await terminal.issue();
  jest.setSystemTime(Date.now() + DAY_MS);
  await terminal.issue();
  await confirmReturn();

  expect(await terminal.services.history.countMovements('2027-03-02')).toEqual({
    issue: 1,
    return: 1,
    exchange: 0,
    total: 2,
  });
});

test("a queued movement's signature is read from the device", async () => {
  const [movementId] = await terminal.queueIssuesOffline(1);
  const {signatureId} = await terminal.getMovement(movementId);

  const uri = await terminal.services.history.getMediaUri(
    movementId,
    signatureId,
  );

  expect(uri).toMatch(/^data:image\/png/);
});

test("a sent movement's signature is read from the server, even before the local file is gone", async () => {
  jest.spyOn(terminal.platform.files, 'remove').mockResolvedValue();
  const movementId = await terminal.issueAndSync();
  const {signatureId} = await terminal.getMovement(movementId);
  const {api, history} = terminal.services;
  jest
    .spyOn(api, 'getDataUri')
    .mockImplementation(async path => `server:${path}`);

  const uri = await history.getMediaUri(movementId, signatureId);

  expect(uri).toBe(`server:/movements/${movementId}/media/${signatureId}`);
});
