import {installFakeClock, waitUntil} from '../support/clock';
import {
  failConnection,
  neverReply,
  replyWithCaptivePortal,
  replyWithError,
} from '../support/replies';
import {startTerminal} from '../support/startTerminal';

const PUT_MEDIA = 'PUT /movements/{id}/media/{mediaId}';

let terminal;

beforeEach(async () => {
  installFakeClock();
  terminal = await startTerminal();
});

const listMediaDirectories = () => terminal.platform.files.list('movements');

describe('when the last of a signature and two photos times out', () => {
  let movementId;

  beforeEach(async () => {
    terminal.server.on(PUT_MEDIA, ({next}) =>
      terminal.countRequests(PUT_MEDIA) === 3 ? neverReply() : next(),
    );
    movementId = await terminal.issue({photoCount: 2});
    await waitUntil(() => terminal.countRequests(PUT_MEDIA) === 3);
    await terminal.advanceTime(15_000);
  });

  test('the movement is not shown as sent', async () => {
    expect(await terminal.getSyncState(movementId)).toBe('queued');
  });

  test('the retry leaves one movement and three files on the server', async () => {
    await terminal.advanceTime(5_000);

    expect(terminal.countRequests('POST /movements')).toBe(1);
    expect(terminal.server.data.mediaIds.size).toBe(3);
    expect(await terminal.getSyncState(movementId)).toBe('sent');
  });
});

test('a photo that never uploads does not hold back later movements', async () => {
  terminal.platform.network.setOnline(false);
  const firstId = await terminal.issue({photoCount: 1});
  const secondId = await terminal.issue({photoCount: 1});
  const [photo] = (await terminal.getMovement(firstId)).photos;
  terminal.server.on(PUT_MEDIA, ({params, next}) =>
    params.mediaId === photo.id ? failConnection() : next(),
  );

  await terminal.reconnect();

  expect(await terminal.getSyncState(firstId)).toBe('queued');
  expect(await terminal.getSyncState(secondId)).toBe('sent');
});

test('several files that never upload do not starve the files after them', async () => {
  terminal.platform.network.setOnline(false);
  const firstId = await terminal.issue({photoCount: 5});
  const secondId = await terminal.issue();
  terminal.server.on(PUT_MEDIA, ({params, next}) =>
    params.id === firstId ? failConnection() : next(),
  );

  await terminal.reconnect();
  await terminal.advanceTime(600_000);

  expect(await terminal.getSyncState(secondId)).toBe('sent');
});

test('a movement reaches the server while an earlier upload is still in flight', async () => {
  terminal.server.on(PUT_MEDIA, neverReply);
  const firstId = await terminal.issue();
  await waitUntil(() => terminal.countRequests(PUT_MEDIA) === 1);

  const secondId = await terminal.issue();
  await waitUntil(() => terminal.getStoredIds().length === 2);

  expect(terminal.getStoredIds()).toEqual([firstId, secondId]);
});

test('the media of a movement stored as rejected is uploaded', async () => {
  terminal.server.on('POST /movements', () =>
    replyWithError(409, 'out_of_stock', {status: 'rejected'}),
  );

  await terminal.issueAndSync({photoCount: 1});

  expect(terminal.server.data.mediaIds.size).toBe(2);
});

test('the media of a movement that the server did not store stays on the device', async () => {
  terminal.server.on('POST /movements', () =>
    replyWithError(409, 'movement_id_conflict'),
  );

  const movementId = await terminal.issueAndSync();

  expect(terminal.countRequests(PUT_MEDIA)).toBe(0);
  expect(await listMediaDirectories()).toEqual([movementId]);
});

test('local media is deleted once the movement is sent', async () => {
  await terminal.issueAndSync({photoCount: 1});

  expect(await listMediaDirectories()).toEqual([]);
});

test.each([
  ['a captive portal page', () => replyWithCaptivePortal()],
  ['an empty 204', () => undefined],
])('%s is not taken as proof of an upload', async (_, handler) => {
  terminal.server.on(PUT_MEDIA, handler);

  const movementId = await terminal.issueAndSync();

  expect(await listMediaDirectories()).toEqual([movementId]);
});

describe('with a file that the server refused', () => {
  let movementId;

  beforeEach(async () => {
    const restoreRoute = terminal.server.on(PUT_MEDIA, () =>
      replyWithError(404, 'not_found'),
    );
    movementId = await terminal.issueAndSync();
    restoreRoute();
  });

  test('the movement is failed', async () => {
    expect(await terminal.getSyncState(movementId)).toBe('failed');
  });

  test('Retry uploads the file again', async () => {
    await terminal.services.movements.retry(movementId);
    await terminal.waitUntilIdle();

    expect(await terminal.getSyncState(movementId)).toBe('sent');
  });
});

test('a file that is missing from the disk is reported, not retried forever', async () => {
  const [movementId] = await terminal.queueIssuesOffline(1);
  await terminal.platform.files.remove(`movements/${movementId}`);

  await terminal.reconnect();

  const {serverError} = await terminal.getMovement(movementId);
  expect(serverError.code).toBe('media_missing');
});

test('start-up deletes only the media that belongs to no movement or draft', async () => {
  const [movementId] = await terminal.queueIssuesOffline(1);
  const employeeId = terminal.employee.id;
  await terminal.services.drafts.save({id: 'draft', employeeId});
  await terminal.addPhotos('draft', 1);
  await terminal.addPhotos('orphan', 1);

  await terminal.restart();

  expect(await listMediaDirectories()).toEqual([movementId, 'draft']);
});

test('media is uploaded when only the snapshot reports that the movement was stored', async () => {
  terminal.server.on('POST /movements', failConnection);
  const id = await terminal.issueAndSync();

  terminal.server.data.movementStatuses = [{id, status: 'applied'}];
  terminal.server.publishChange('movements');
  await terminal.waitUntilIdle();

  expect(await terminal.getSyncState(id)).toBe('sent');
});
