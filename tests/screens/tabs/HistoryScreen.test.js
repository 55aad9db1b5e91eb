import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {
  buildAssignment,
  buildIncomingLine,
  buildMovementInput,
} from '../../support/builders';
import {DAY_MS} from '../../support/clock';
import {pressButton, pressControl} from '../../support/interactions';
import {renderApp, TABLET} from '../../support/renderApp';
import {rejectAsOutOfStock, replyWithError} from '../../support/replies';
import {startTerminal} from '../../support/startTerminal';

let terminal;

beforeEach(async () => {
  terminal = await startTerminal({platform: createTestPlatform()});
});

async function sendRejectedIssue() {
  const restoreRoute = terminal.server.on(
    'POST /movements',
    rejectAsOutOfStock,
  );
  const movementId = await terminal.issueAndSync();
  restoreRoute();
  return movementId;
}

async function sendIssueDaysAgo(dayCount, send = terminal.issueAndSync) {
  terminal.server.on('GET /snapshot', ({next}) => ({
    ...next(),
    serverTime: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
  }));
  await terminal.services.sync.syncNow();
  await send();
  terminal.server.on('GET /snapshot', ({next}) => ({
    ...next(),
    serverTime: new Date().toISOString(),
  }));
  await terminal.services.sync.syncNow();
}

async function openHistory(options) {
  await renderApp({app: terminal, ...options});
  await pressControl('tab', 'History');
}

const findRow = (name = /^Marta Silva/) => screen.findByRole('button', {name});

async function openMovement(name) {
  await openHistory();
  await fireEventAsync.press(await findRow(name));
  await screen.findByText('Movement ID');
}

describe('the list', () => {
  test('says when there are no movements', async () => {
    await openHistory();

    expect(await screen.findByText('No movements here')).toBeOnTheScreen();
  });

  test('shows a queued movement as sent after reconnecting', async () => {
    await terminal.queueIssuesOffline(1);
    await openHistory();
    await findRow(/Queued$/);

    await act(() => terminal.reconnect());

    expect(await findRow(/Sent$/)).toBeOnTheScreen();
  });

  test('filters by type', async () => {
    const {employee, item} = terminal;
    const issue = await terminal.getMovement(await terminal.issueAndSync());
    const line = buildIncomingLine(
      buildAssignment(employee, item, {id: issue.lines[0].id}),
      {condition: 'good'},
    );
    await terminal.services.movements.confirm(
      buildMovementInput(employee, 'return', [line]),
    );
    await openHistory();
    await findRow(/^Marta Silva, Issue/);

    await pressControl('radio', 'Return');

    const countIssueRows = () =>
      screen.queryAllByRole('button', {name: /^Marta Silva, Issue/}).length;
    await waitFor(() => expect(countIssueRows()).toBe(0));
    expect(await findRow(/^Marta Silva, Return/)).toBeOnTheScreen();
  });

  test('shows an older movement only for a longer period', async () => {
    await sendIssueDaysAgo(10);
    await openHistory();
    await screen.findByText('No movements here');

    await pressButton('Period: Last 7 days');
    await pressControl('radio', 'Last 30 days');

    expect(await findRow()).toBeOnTheScreen();
  });

  test('finds a failed movement outside the period', async () => {
    await sendIssueDaysAgo(10, sendRejectedIssue);
    await openHistory();

    await pressButton(/1 movement failed/);

    expect(await findRow(/Failed$/)).toBeOnTheScreen();
  });

  test('hides sent movements while it shows the failed ones', async () => {
    await sendRejectedIssue();
    await terminal.issueAndSync();
    await openHistory();
    await findRow(/Sent$/);

    await pressButton(/1 movement failed/);

    await waitFor(() =>
      expect(screen.queryByRole('button', {name: /Sent$/})).toBeNull(),
    );
  });

  test('sits beside the open movement on a tablet', async () => {
    await terminal.issueAndSync();
    await openHistory({window: TABLET});

    await fireEventAsync.press(await findRow());

    await screen.findByText('Movement ID');
    expect(screen.getByRole('radio', {name: 'Exchange'})).toBeVisible();
  });
});

describe('the detail', () => {
  test('shows the signature and photos of a queued movement offline', async () => {
    terminal.platform.network.setOnline(false);
    await terminal.issue({photoCount: 1});

    await openMovement();

    expect(
      await screen.findByRole('img', {name: 'Signature'}),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', {name: 'Photo 1'}),
    ).toBeOnTheScreen();
  });

  test('gives the reason of a failure', async () => {
    await sendRejectedIssue();

    await openMovement();

    expect(screen.getByText(/Safety helmet.*stock/)).toBeOnTheScreen();
  });

  test('sends a failed movement again on Retry', async () => {
    const movementId = await sendRejectedIssue();
    await openMovement();

    await pressButton('Retry');

    await screen.findByText('Sent');
    expect(terminal.getStoredIds()).toEqual([movementId]);
  });

  test('offers no Retry for a dismissed movement', async () => {
    terminal.server.data.movementStatuses = [
      {
        id: await sendRejectedIssue(),
        status: 'dismissed',
        rejectionCode: 'out_of_stock',
      },
    ];
    await terminal.services.sync.syncNow();

    await openMovement();

    expect(screen.getByText(/An administrator dismissed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  test('shows nothing personal about a deleted employee', async () => {
    await terminal.issueAndSync();
    terminal.server.data.employees = [];
    terminal.server.data.deleted.employeeIds = [terminal.employee.id];
    await terminal.services.sync.syncNow();

    await openMovement(/^Deleted employee/);

    expect(screen.queryByText(/Marta Silva|00417|Signature/)).toBeNull();
  });
});

describe('a movement that the server refused without storing', () => {
  let movementId;

  beforeEach(async () => {
    terminal.server.on('POST /movements', () =>
      replyWithError(422, 'validation_failed'),
    );
    movementId = await terminal.issueAndSync();
  });

  test('says that the only copy is on this device', async () => {
    await openMovement();

    expect(screen.getByText(/only signed copy/)).toBeOnTheScreen();
  });

  test('shows the error code for an administrator', async () => {
    await openMovement();

    expect(screen.getByText('validation_failed')).toBeOnTheScreen();
  });

  test('is archived after a confirmation', async () => {
    await openMovement();

    await pressButton('Archive');
    await pressButton('Archive movement');

    expect(await screen.findByText(/^Archived by Ana Costa/)).toBeOnTheScreen();
  });

  test('is not archived when the confirmation is cancelled', async () => {
    await openMovement();

    await pressButton('Archive');
    await pressButton('Cancel');

    expect(terminal.getSyncStatus().failedCount).toBe(1);
  });

  test('stays in the list once archived', async () => {
    await terminal.services.movements.archive(movementId);

    await openHistory();

    expect(await findRow(/Archived$/)).toBeOnTheScreen();
  });
});

test('a stalled movement says that the server keeps failing', async () => {
  terminal.server.on('POST /movements', () =>
    replyWithError(500, 'internal_error'),
  );
  await terminal.issueAndSync();
  await terminal.services.sync.syncNow();
  await terminal.services.sync.syncNow();

  await openMovement();

  expect(screen.getByText(/server keeps failing/)).toBeOnTheScreen();
});

test('"Deleted employee" is in italics', async () => {
  await terminal.issueAndSync();
  terminal.server.data.deleted.employeeIds = [terminal.employee.id];
  await terminal.services.sync.syncNow();

  await openHistory();

  expect(await screen.findByText('Deleted employee')).toHaveStyle({
    fontStyle: 'italic',
  });
});

test(`"Today" is the server's day on a device whose clock is two days ahead`, async () => {
  terminal.server.on('GET /snapshot', ({next}) => ({
    ...next(),
    serverTime: new Date(Date.now() - 2 * DAY_MS).toISOString(),
  }));
  await terminal.services.sync.syncNow();
  await terminal.issueAndSync();

  await openHistory();

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
});
