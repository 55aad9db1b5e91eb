import {
  buildIncomingLine,
  buildIssueInput,
  buildMovementInput,
  buildOutgoingLine,
  buildPoint,
} from '../support/builders';
import {createHeadlessPlatform} from '../../dev/testing/createHeadlessPlatform';
import {neverReply} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

let terminal;
let input;
let failingStatement;

/** Fails the statements that start with `failingStatement`, as a full disk does. */
function createPlatformWithFaults() {
  const platform = createHeadlessPlatform();
  const {open} = platform.sqlite;
  platform.sqlite.open = async options => {
    const connection = await open(options);
    const execute = (statement, params) =>
      failingStatement && statement.startsWith(failingStatement)
        ? Promise.reject(new Error('database or disk is full'))
        : connection.execute(statement, params);
    return {...connection, execute};
  };
  return platform;
}

beforeEach(async () => {
  failingStatement = null;
  terminal = await startTerminal({
    stockQty: 6,
    platform: createPlatformWithFaults(),
  });
  input = buildIssueInput(terminal.employee, terminal.item, {qty: 2});
});

const confirm = movementInput =>
  terminal.services.movements.confirm(movementInput);
const saveDraft = () =>
  terminal.services.drafts.save({id: input.id, employeeId: input.employeeId});

test('Confirm pressed twice makes one movement and leaves 4 of 6 in stock', async () => {
  await Promise.all([confirm(input), confirm(input)]);
  await terminal.waitUntilIdle();

  expect(terminal.countRequests('POST /movements')).toBe(1);
  expect(await terminal.getStockQty()).toBe(4);
});

test('confirming a saved id again keeps the first content', async () => {
  await confirm(input);

  await confirm({...input, lines: [{...input.lines[0], qty: 3}]});

  expect((await terminal.getMovement(input.id)).lines[0].qty).toBe(2);
});

test('Confirm does not wait for the server', async () => {
  const restoreRoute = terminal.server.on('POST /movements', async ({next}) => {
    await confirmation;
    restoreRoute();
    return next();
  });

  const confirmation = confirm(input);

  await expect(confirmation).resolves.toBe(input.id);
});

test('Confirm does not wait for a location fix', async () => {
  terminal.platform.location.permission = 'granted';
  terminal.platform.location.getFix = neverReply;
  terminal.services.location.refreshFix();

  await confirm(input);

  expect((await terminal.getMovement(input.id)).lat).toBeNull();
});

test("a line keeps the item's name as it was at handover", async () => {
  await confirm(input);

  terminal.item.name = 'Renamed helmet';
  await terminal.services.sync.syncNow();

  const {lines} = await terminal.getMovement(input.id);
  expect(lines[0].itemName).toBe('Safety helmet');
});

test('an inactive point takes no movement', async () => {
  const {data} = terminal.server;
  data.points = [buildPoint({id: data.device.pointId, active: false})];
  await terminal.services.sync.syncNow();

  await expect(confirm(input)).rejects.toMatchObject({code: 'point_inactive'});
});

test('an item issued offline can be exchanged and returned offline', async () => {
  const {employee, item, services} = terminal;
  const getEquipment = () => services.roster.getEmployeeEquipment(employee.id);
  terminal.platform.network.setOnline(false);

  await terminal.issue();
  const [issued] = (await getEquipment()).assignments;
  await confirm(
    buildMovementInput(employee, 'exchange', [
      buildIncomingLine(issued, {reason: 'size'}),
      buildOutgoingLine(item, {size: 'L'}),
    ]),
  );
  const [exchanged] = (await getEquipment()).assignments;
  await confirm(
    buildMovementInput(employee, 'return', [
      buildIncomingLine(exchanged, {condition: 'damaged'}),
    ]),
  );

  expect(exchanged.size).toBe('L');
  expect((await getEquipment()).assignments).toEqual([]);
  expect(await terminal.getStockQty()).toBe(6);
});

describe('the draft', () => {
  beforeEach(saveDraft);

  test('survives a restart', async () => {
    await terminal.restart();

    expect((await terminal.services.drafts.load()).draft.id).toBe(input.id);
  });

  test('is deleted by Confirm', async () => {
    await confirm(input);

    expect(await terminal.services.drafts.load()).toBeNull();
  });

  test('is not brought back by a save after Confirm', async () => {
    await confirm(input);

    await saveDraft();

    expect(await terminal.services.drafts.load()).toBeNull();
  });

  test('takes its photos with it when discarded', async () => {
    await terminal.addPhotos(input.id, 2);

    await terminal.services.drafts.discard();

    expect(await terminal.platform.files.list('movements')).toEqual([]);
  });

  test('keeps its files when discarded while Confirm is saving', async () => {
    const {files, network} = terminal.platform;
    network.setOnline(false);
    const photos = await terminal.addPhotos(input.id, 2);

    await Promise.all([
      confirm({...input, photos}),
      terminal.services.drafts.discard(),
    ]);

    expect(await files.list(`movements/${input.id}`)).toHaveLength(3);
  });
});

describe.each([
  ['the movement row', () => (failingStatement = 'INSERT INTO movements')],
  ['the upload rows', () => (failingStatement = 'INSERT INTO uploads')],
  ['the commit', () => (failingStatement = 'COMMIT')],
  [
    'the signature file',
    () =>
      jest
        .spyOn(terminal.platform.files, 'writeBase64')
        .mockRejectedValueOnce(new Error('ENOSPC')),
  ],
])('when %s cannot be written', (_, injectFault) => {
  let error;

  beforeEach(async () => {
    await saveDraft();
    injectFault();
    error = await confirm(input).catch(confirmError => confirmError);
    failingStatement = null;
  });

  test('Confirm reports it, saves no movement and keeps the draft', async () => {
    expect(error.code).toBe('storage_failed');
    expect(await terminal.getMovement(input.id)).toBeNull();
    expect(await terminal.services.drafts.load()).not.toBeNull();
  });

  test('a second Confirm saves the whole movement', async () => {
    await confirm(input);
    await terminal.waitUntilIdle();

    expect(await terminal.getSyncState(input.id)).toBe('sent');
  });
});
