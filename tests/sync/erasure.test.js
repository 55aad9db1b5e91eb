import {buildEmployee, buildIssueInput} from '../support/builders';
import {failConnection} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

let terminal;

beforeEach(async () => {
  terminal = await startTerminal();
});

async function deleteOnServer(employees) {
  const {data} = terminal.server;
  data.employees = data.employees.filter(row => !employees.includes(row));
  data.deleted.employeeIds = employees.map(({id}) => id);
  await terminal.services.sync.syncNow();
}

function readDatabaseFile() {
  const bytes = terminal.platform.sqlite.exportBytes();
  return Buffer.from(bytes).toString('latin1').toLowerCase();
}

test('History keeps the movement without the name', async () => {
  const movementId = await terminal.issue();

  await deleteOnServer([terminal.employee]);

  expect(await terminal.getMovement(movementId)).toMatchObject({
    isEmployeeDeleted: true,
    employeeName: null,
    employeeBadgeNo: null,
  });
});

test('the name in the roster, History and the draft leaves the database file', async () => {
  const {employee} = terminal;
  await terminal.issue();
  await terminal.services.drafts.save({
    id: 'draft',
    employeeId: employee.id,
    employeeName: employee.name,
  });

  await deleteOnServer([employee]);

  expect(readDatabaseFile()).not.toContain('marta silva');
});

test('History keeps no match token, which holds the face score', async () => {
  const movementId = await terminal.services.movements.confirm({
    ...buildIssueInput(terminal.employee, terminal.item),
    identMethod: 'face',
    matchToken: 'signed-match',
  });

  await deleteOnServer([terminal.employee]);

  expect((await terminal.getMovement(movementId)).matchToken).toBeNull();
});

test('no erased name remains in the file after index pages have split', async () => {
  const employees = Array.from({length: 3_000}, (_, index) =>
    buildEmployee({
      name: `Person ${(index * 7_919) % 3_000} ${index % 5 ? 'Kept' : 'Erased'}`,
    }),
  );
  terminal.server.data.employees = employees;
  await terminal.services.sync.syncNow();

  await deleteOnServer(employees.filter(({name}) => name.endsWith('Erased')));

  expect(readDatabaseFile().match(/\d erased/g)).toBeNull();
});

describe('with a movement of that employee still queued', () => {
  let movementId;
  let restoreRoute;

  beforeEach(async () => {
    restoreRoute = terminal.server.on('POST /movements', failConnection);
    terminal.platform.location.permission = 'granted';
    terminal.platform.location.getFix = async () => ({
      lat: 41.1,
      lng: -8.6,
      accuracyM: 5,
      timestamp: Date.now(),
    });
    await terminal.services.location.refreshFix();
    movementId = await terminal.issue({photoCount: 1});
    await deleteOnServer([terminal.employee]);
  });

  test('its signature and photos are deleted', async () => {
    expect(await terminal.platform.files.list('movements')).toEqual([]);
  });

  test('it is still sent, without coordinates', async () => {
    restoreRoute();

    await terminal.services.sync.syncNow();

    expect(terminal.server.data.movements).toMatchObject([
      {id: movementId, lat: null, lng: null},
    ]);
  });
});
