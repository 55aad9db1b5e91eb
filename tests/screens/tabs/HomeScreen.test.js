import {act, screen} from '@testing-library/react-native';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {buildItem, buildOrganisation, buildStock} from '../../support/builders';
import {renderApp, TABLET} from '../../support/renderApp';
import {replyWithError} from '../../support/replies';
import {startTerminal} from '../../support/startTerminal';

async function renderTerminal() {
  return renderApp({
    app: await startTerminal({platform: createTestPlatform()}),
  });
}

async function recordIssue(terminal, options) {
  await act(async () => {
    await terminal.issueAndSync(options);
  });
}

test('Home names the point and the operator', async () => {
  await renderApp();

  expect(
    await screen.findByRole('heading', {name: 'Main storeroom'}),
  ).toBeVisible();
  expect(screen.getByText(/^Good \w+, Ana$/)).toBeVisible();
});

test('a day without movements says so', async () => {
  await renderApp();

  expect(await screen.findByText('No movements today')).toBeVisible();
});

test('a recorded movement is listed', async () => {
  await recordIssue(await renderTerminal(), {qty: 2});

  expect(
    await screen.findByRole('button', {
      name: /^Marta Silva, Issue, 2 × Safety helmet M .*, Sent$/,
    }),
  ).toBeVisible();
});

test('a recorded movement is counted', async () => {
  await recordIssue(await renderTerminal());

  expect(await screen.findByLabelText('Issued: 1')).toBeVisible();
});

test('offline, Home shows the number of pending movements', async () => {
  const terminal = await renderTerminal();

  await act(() => terminal.queueIssuesOffline(3));

  expect(await screen.findByText('3 pending')).toBeVisible();
});

test('a rejected movement is not shown as synced', async () => {
  const terminal = await renderTerminal();
  terminal.server.on('POST /movements', () =>
    replyWithError(409, 'out_of_stock'),
  );

  await recordIssue(terminal);

  expect(await screen.findByText('1 movement was not accepted')).toBeVisible();
  expect(screen.queryByText('All synced')).toBeNull();
});

test('a failing server is not shown as synced', async () => {
  const {server, services} = await renderApp();
  server.on('GET /snapshot', () => replyWithError(503, 'service_unavailable'));

  await act(() => services.sync.syncNow());

  expect(await screen.findByText('Not synced')).toBeVisible();
});

test('with face matching off, Home does not mention faces', async () => {
  await renderApp({
    data: {organisation: buildOrganisation({faceMatchingEnabled: false})},
  });

  expect(await screen.findByText('Find them by badge or name')).toBeVisible();
});

describe('low stock', () => {
  const helmet = buildItem();
  const retiredItem = buildItem({name: 'Old helmet', active: false});
  const data = {
    items: [helmet, retiredItem],
    stock: [helmet, retiredItem].map(item =>
      buildStock(item, {qty: 1, minimumQty: 5}),
    ),
  };

  test('is counted on a phone, without inactive items', async () => {
    await renderApp({data});

    expect(await screen.findByText('1 item is running low')).toBeVisible();
  });

  test('is listed on a tablet', async () => {
    await renderApp({data, window: TABLET});

    expect(await screen.findByText('Size M · minimum 5')).toBeVisible();
  });
});
