import {
  selectDeviceStatus,
  selectHasSnapshot,
} from '../../src/store/deviceSlice';
import {buildAssignment, buildEmployee} from '../support/builders';
import {installFakeClock, waitUntil} from '../support/clock';
import {buildSnapshotPage} from '../support/defaultRoutes';
import {failConnection} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

const GET_SNAPSHOT = 'GET /snapshot';

let terminal;
let data;

beforeEach(async () => {
  installFakeClock();
  terminal = await startTerminal({stockQty: 6});
  data = terminal.server.data;
});

const pullChanges = () => terminal.services.sync.pullChanges();

async function listNames() {
  const employees = await terminal.services.roster.searchEmployees('');
  return employees.map(({name}) => name);
}

function buildPage(name, overrides) {
  const employees = [buildEmployee({name})];
  return buildSnapshotPage(data, {employees, ...overrides});
}

test('a delta adds to the rows that the device has', async () => {
  terminal.server.on(GET_SNAPSHOT, () => buildPage('Ivo'));

  await pullChanges();

  expect(await listNames()).toEqual(['Ivo', 'Marta Silva']);
});

test('a reset replaces the rows that the device has', async () => {
  terminal.server.on(GET_SNAPSHOT, () => buildPage('Ivo', {reset: true}));

  await pullChanges();

  expect(await listNames()).toEqual(['Ivo']);
});

test('a tombstone removes an assignment', async () => {
  const assignment = buildAssignment(terminal.employee, terminal.item);
  data.assignments = [assignment];
  await pullChanges();

  data.assignments = [];
  data.deleted.assignmentIds = [assignment.id];
  await pullChanges();

  const {assignments} = await terminal.services.roster.getEmployeeEquipment(
    terminal.employee.id,
  );
  expect(assignments).toEqual([]);
});

describe('when the second page of a pass fails', () => {
  beforeEach(async () => {
    terminal.server.on(GET_SNAPSHOT, ({query}) =>
      query.cursor === 'page-2'
        ? failConnection()
        : buildPage('Ivo', {hasMore: true, cursor: 'page-2'}),
    );
    await pullChanges();
  });

  test('the first page is not visible', async () => {
    expect(await listNames()).toEqual(['Marta Silva']);
  });

  test('the retry continues from the second page', async () => {
    terminal.server.on(GET_SNAPSHOT, () => buildPage('Zoe'));

    await terminal.advanceTime(5_000);

    expect(await listNames()).toEqual(['Ivo', 'Marta Silva', 'Zoe']);
  });

  test('a reset in the retry discards the first page', async () => {
    terminal.server.on(GET_SNAPSHOT, () => buildPage('Zoe', {reset: true}));

    await terminal.advanceTime(5_000);

    expect(await listNames()).toEqual(['Zoe']);
  });
});

test('a sent movement stays in the overlay until the snapshot reports it', async () => {
  await terminal.issueAndSync({qty: 2});

  expect(await terminal.getStockQty()).toBe(4);
});

test('a movement whose reply was lost counts once', async () => {
  terminal.server.on('POST /movements', failConnection);
  const id = await terminal.issueAndSync({qty: 2});

  data.stock[0].qty = 4;
  data.movementStatuses = [{id, status: 'applied'}];
  await pullChanges();

  expect(await terminal.getStockQty()).toBe(4);
});

test.each([
  ['rejected', 4],
  ['dismissed', 6],
  ['reversed', 6],
])(
  'an issue of 2 from 6 that is %s shows a stock of %i',
  async (status, expectedQty) => {
    const id = await terminal.issueAndSync({qty: 2});

    data.movementStatuses = [{id, status, rejectionCode: 'employee_inactive'}];
    await pullChanges();

    expect(await terminal.getStockQty()).toBe(expectedQty);
  },
);

test('a movement that a restored server has lost is sent again', async () => {
  const id = await terminal.issueAndSync();

  data.movements = [];
  const restoreRoute = terminal.server.on(GET_SNAPSHOT, () => {
    restoreRoute();
    return buildSnapshotPage(data, {reset: true});
  });
  await terminal.services.sync.syncNow();

  expect(terminal.getStoredIds()).toEqual([id]);
});

test('a revoked device deletes its snapshot', async () => {
  data.device.status = 'revoked';

  await terminal.services.sync.syncNow();

  expect(terminal.select(selectHasSnapshot)).toBe(false);
  expect(await listNames()).toEqual([]);
});

test('a snapshot that arrives after a revocation is not stored', async () => {
  const page = buildPage('Ivo');
  terminal.server.on(GET_SNAPSHOT, async () => {
    data.device = {...data.device, status: 'revoked'};
    await terminal.services.binding.refreshDevice();
    return page;
  });

  await terminal.services.sync.syncNow();

  expect(terminal.select(selectDeviceStatus)).toBe('revoked');
  expect(await listNames()).toEqual([]);
});

test('the request reports the pending count', async () => {
  terminal.server.on('POST /movements', failConnection);
  await terminal.queueIssuesOffline(2);

  await terminal.reconnect();

  const {query} = terminal.server.getRequests(GET_SNAPSHOT).at(-1);
  expect(query.pendingCount).toBe('2');
});

test('a live update fetches the change at once', async () => {
  data.stock[0].qty = 30;

  terminal.server.publishChange('stock');
  await terminal.waitUntilIdle();

  expect(await terminal.getStockQty()).toBe(30);
});

test('without a live update, a change arrives within a minute', async () => {
  data.stock[0].qty = 30;

  await terminal.advanceTime(60_000);

  expect(await terminal.getStockQty()).toBe(30);
});

test('the socket is closed in the background', async () => {
  expect(terminal.server.sockets.size).toBe(1);

  await terminal.services.sync.setForeground(false);

  expect(terminal.server.sockets.size).toBe(0);
});

test('a socket that the server refused reconnects after the next poll', async () => {
  const [socket] = terminal.server.sockets;
  socket.active = false;

  await terminal.advanceTime(60_000);

  await waitUntil(() => socket.active);
  expect(socket.active).toBe(true);
});
