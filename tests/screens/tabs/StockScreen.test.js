import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {StockScreen} from '../../../src/screens/tabs/stock/StockScreen';
import {buildItem, buildStock} from '../../support/builders';
import {pressControl} from '../../support/interactions';
import {renderScreen} from '../../support/renderApp';
import {startTerminal} from '../../support/startTerminal';

const helmet = buildItem();
const gloves = buildItem({
  sku: 'GLV-01',
  name: 'Cut gloves',
  sizes: ['S', 'XL'],
});
const data = {
  items: [helmet, gloves],
  stock: [
    buildStock(helmet, {qty: 8}),
    buildStock(gloves, {qty: 1, minimumQty: 20}),
  ],
};

async function renderStock() {
  const app = await renderScreen(<StockScreen />, {data});
  await screen.findByText('Safety helmet');
  return app;
}

test('a low size says so in words, with its minimum', async () => {
  await renderStock();

  expect(
    screen.getByLabelText('Size S · 1 in stock · Low · min. 20'),
  ).toBeOnTheScreen();
});

test('"Running low" hides the items that have enough', async () => {
  await renderStock();

  await pressControl('radio', 'Running low (1)');

  expect(screen.queryByText('Safety helmet')).toBeNull();
  expect(screen.getByText('Cut gloves')).toBeOnTheScreen();
});

test('the search narrows the list', async () => {
  await renderStock();

  await fireEventAsync.changeText(
    screen.getByLabelText('Search by name or SKU'),
    'glv',
  );

  const countHelmetCards = () => screen.queryAllByText('Safety helmet').length;
  await waitFor(() => expect(countHelmetCards()).toBe(0));
  expect(screen.getByText('Cut gloves')).toBeOnTheScreen();
});

test('a queued issue lowers the level', async () => {
  const terminal = await startTerminal({
    platform: createTestPlatform(),
    stockQty: 6,
  });
  await renderScreen(<StockScreen />, {app: terminal});

  await act(() => terminal.queueIssuesOffline(2));

  expect(await screen.findByLabelText('Size M · 4 in stock')).toBeOnTheScreen();
});

test('pulling to refresh fetches the levels from the server', async () => {
  const {server} = await renderStock();
  server.data.stock = [buildStock(helmet, {qty: 30})];

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(
    await screen.findByLabelText('Size M · 30 in stock'),
  ).toBeOnTheScreen();
});

test('an empty catalog says who fills it', async () => {
  await renderScreen(<StockScreen />);

  expect(
    await screen.findByText(/An administrator adds items/),
  ).toBeOnTheScreen();
});
