import {screen, waitFor} from '@testing-library/react-native';
import {encodeStockKey} from '../../../src/domain/stock';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {buildStockLevel, renderInventoryRoute} from '../../support/inventory';
import {buildPage, failConnection} from '../../support/replies';

const level = buildStockLevel();
const stockKey = {pointId: level.pointId, itemId: level.itemId, size: 'M'};

function renderLevels(levels) {
  return renderInventoryRoute(
    'AdminPointStock',
    {pointId: level.pointId},
    {
      'GET /stock': ({query}) =>
        buildPage(levels.filter(row => query.onlyLow !== 'true' || row.isLow)),
    },
  );
}

function renderLevel(handlers) {
  return renderInventoryRoute(
    'AdminStockLevel',
    {stockKey: encodeStockKey(level)},
    {
      'GET /stock/level': () => level,
      'GET /stock/entries': () => buildPage([]),
      'POST /stock/entries': () => level,
      'PUT /stock/minimum': () => level,
      'GET /points': () =>
        buildPage([
          {id: level.pointId, name: level.pointName},
          {id: 'point-2', name: 'Workshop'},
        ]),
      ...handlers,
    },
  );
}

function getSentBodies(server, route = 'POST /stock/entries') {
  return server.getRequests(route).map(request => request.body);
}

describe('the list of levels', () => {
  test('marks a level at its minimum', async () => {
    await renderLevels([buildStockLevel({qty: 2, minimumQty: 5, isLow: true})]);

    expect(await screen.findByText('2 left')).toBeOnTheScreen();
  });

  test('says so when nothing is running low', async () => {
    await renderLevels([level]);

    await pressControl('radio', 'Running low');

    expect(await screen.findByText('Nothing is running low')).toBeOnTheScreen();
  });
});

describe('a stock entry', () => {
  test.each([
    ['Receive', 'Quantity received', 'goods_receipt', 'Goods received'],
    ['Count', 'Quantity on the shelf', 'count', 'Count saved'],
    ['Write off', 'Quantity to write off', 'write_off', 'Stock written off'],
  ])(
    '%s sends its type and quantity',
    async (action, label, entryType, toast) => {
      const {server} = await renderLevel();

      await pressButton(action);
      await enterText(label, '3');
      await pressButton('Save');

      await screen.findByText(toast);
      expect(getSentBodies(server)).toMatchObject([
        {...stockKey, entryType, qty: 3},
      ]);
    },
  );

  test('shows the resulting level before it is saved', async () => {
    await renderLevel();

    await pressButton('Receive');
    await enterText('Quantity received', '30');

    expect(
      await screen.findByText('Stock goes from 10 to 40'),
    ).toBeOnTheScreen();
  });

  test('cannot write off more than is in stock', async () => {
    const {server} = await renderLevel();

    await pressButton('Write off');
    await enterText('Quantity to write off', '11');
    await pressButton('Save');

    expect(await screen.findByText('Only 10 in stock')).toBeOnTheScreen();
    expect(getSentBodies(server)).toEqual([]);
  });

  test('keeps its id when it is saved again after a connection error', async () => {
    const {server} = await renderLevel();
    const restoreConnection = server.on('POST /stock/entries', failConnection);
    await pressButton('Receive');
    await enterText('Quantity received', '3');
    await pressButton('Save');
    await screen.findByText(/No connection/);

    restoreConnection();
    await pressButton('Save');

    await screen.findByText('Goods received');
    const [first, second] = getSentBodies(server);
    expect(second.id).toBe(first.id);
  });

  test('transfers to the chosen point', async () => {
    const {server} = await renderLevel();

    await pressButton('Transfer');
    await pressButton(/To point/);
    await pressControl('radio', 'Workshop');
    await enterText('Quantity to transfer', '4');
    await pressButton('Save');

    await screen.findByText('Stock transferred');
    expect(getSentBodies(server)).toMatchObject([
      {destinationPointId: 'point-2', qty: 4},
    ]);
  });

  test('does not offer its own point as a destination', async () => {
    await renderLevel();

    await pressButton('Transfer');
    await pressButton(/To point/);

    expect(await screen.findAllByRole('radio')).toHaveLength(1);
  });
});

test('an emptied minimum removes the warning', async () => {
  const {server} = await renderLevel({
    'GET /stock/level': () => buildStockLevel({minimumQty: 5}),
  });

  await pressButton(/Minimum/);
  await enterText('Minimum quantity', '');
  await pressButton('Save');

  await waitFor(() =>
    expect(getSentBodies(server, 'PUT /stock/minimum')).toEqual([
      {...stockKey, minimumQty: null},
    ]),
  );
});

test('the ledger names the other point of a transfer', async () => {
  const entry = {
    id: 1,
    entryType: 'transfer',
    size: 'M',
    qtyChange: -4,
    qtyAfter: 6,
    counterpartPointName: 'Workshop',
    createdAt: '2026-03-10T06:42:00Z',
  };

  await renderLevel({'GET /stock/entries': () => buildPage([entry])});

  expect(await screen.findByText('Transfer to Workshop')).toBeOnTheScreen();
});
