import {createHeadlessPlatform} from '../../dev/testing/createHeadlessPlatform';
import {IDLE_TIMEOUT_MS} from '../../src/domain/idleTime';
import {buildEmployee} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildSnapshotPage} from '../support/defaultRoutes';
import {startTerminal} from '../support/startTerminal';

let terminal;
let execute;
let executeUnmocked;

const pullChanges = () => terminal.services.sync.pullChanges();

const countVacuums = () =>
  execute.mock.calls.filter(([statement]) => statement === 'VACUUM').length;

async function hasEmployee(name) {
  return (await terminal.services.roster.searchEmployees(name)).length > 0;
}

function openDraft() {
  const draft = {id: 'draft', employeeId: terminal.employee.id};
  return terminal.services.drafts.save(draft);
}

beforeEach(async () => {
  installFakeClock();
  const platform = createHeadlessPlatform();
  const open = jest.spyOn(platform.sqlite, 'open');
  terminal = await startTerminal({platform});
  const connection = await open.mock.results[0].value;
  executeUnmocked = connection.execute;
  execute = jest.spyOn(connection, 'execute');
});

test('a pass of one page is written while a draft is open', async () => {
  await openDraft();
  terminal.server.data.employees.push(buildEmployee({name: 'Ivo'}));

  await pullChanges();

  expect(await hasEmployee('Ivo')).toBe(true);
});

describe('a pass of several pages that arrives while a draft is open', () => {
  beforeEach(async () => {
    const {data} = terminal.server;
    const firstPage = {
      employees: [buildEmployee({name: 'Ivo'})],
      hasMore: true,
      cursor: 'page-2',
    };
    terminal.server.on('GET /snapshot', ({query}) =>
      buildSnapshotPage(data, query.cursor === 'page-2' ? {} : firstPage),
    );
    await openDraft();
    await pullChanges();
  });

  test('is not written', async () => {
    expect(await hasEmployee('Ivo')).toBe(false);
  });

  test('is written by the first sync after the draft', async () => {
    await terminal.services.drafts.discard();

    await pullChanges();

    expect(await hasEmployee('Ivo')).toBe(true);
  });

  test('is written once the draft has been idle for the timeout', async () => {
    jest.setSystemTime(Date.now() + IDLE_TIMEOUT_MS);

    await pullChanges();

    expect(await hasEmployee('Ivo')).toBe(true);
  });
});

describe("with another employee's data to erase", () => {
  let otherEmployee;

  function deleteOtherEmployee() {
    const {data} = terminal.server;
    data.employees = [terminal.employee];
    data.deleted.employeeIds = [otherEmployee.id];
    return pullChanges();
  }

  beforeEach(async () => {
    otherEmployee = buildEmployee({name: 'Ivo'});
    terminal.server.data.employees.push(otherEmployee);
    await pullChanges();
  });

  test('VACUUM does not run while a draft is open', async () => {
    await openDraft();

    await deleteOtherEmployee();

    expect(countVacuums()).toBe(0);
  });

  test('VACUUM runs once, on the first sync after the draft', async () => {
    await openDraft();
    await deleteOtherEmployee();
    await terminal.services.drafts.discard();

    await pullChanges();
    await pullChanges();

    expect(countVacuums()).toBe(1);
  });

  test('a VACUUM that failed is repeated by the next sync', async () => {
    execute.mockImplementation((statement, params) =>
      statement === 'VACUUM' && countVacuums() === 1
        ? Promise.reject(new Error('database or disk is full'))
        : executeUnmocked(statement, params),
    );
    await deleteOtherEmployee();

    await pullChanges();

    expect(countVacuums()).toBe(2);
  });

  test('VACUUM also follows a tombstone in a full fetch', async () => {
    const {data} = terminal.server;
    terminal.server.on('GET /snapshot', () =>
      buildSnapshotPage(data, {reset: true}),
    );

    await deleteOtherEmployee();

    expect(countVacuums()).toBe(1);
  });
});
