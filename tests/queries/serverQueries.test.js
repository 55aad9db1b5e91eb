import {act, renderHook, waitFor} from '@testing-library/react-native';
import {ServicesProvider} from '../../src/context/ServicesProvider';
import {usePointStock} from '../../src/queries/roster';
import {usePagedList, useServerMutation} from '../../src/queries/serverQueries';
import {useShareDownload} from '../../src/queries/sharing';
import {startTerminal} from '../support/startTerminal';

let terminal;
let catalogNames;

beforeEach(async () => {
  terminal = await startTerminal({stockQty: 6});
  catalogNames = ['Boots', 'Gloves'];
  terminal.server.on('GET /catalog', ({query}) => {
    const index = Number(query.cursor ?? 0);
    return {
      items: [catalogNames[index]],
      nextCursor: index + 1 < catalogNames.length ? String(index + 1) : null,
    };
  });
});

function renderWithServices(useHook) {
  const wrapper = ({children}) => (
    <ServicesProvider services={terminal.services}>{children}</ServicesProvider>
  );
  return renderHook(useHook, {wrapper}).result;
}

const useCatalogNames = () =>
  usePagedList({queryKey: ['catalog'], path: '/catalog'});

async function renderCatalog() {
  const result = renderWithServices(useCatalogNames);
  await waitFor(() => expect(result.current.isPending).toBe(false));
  return result;
}

test('loadMore appends the next page', async () => {
  const result = await renderCatalog();

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.items).toEqual(catalogNames));
  expect(result.current.hasNextPage).toBe(false);
});

test("a live update reloads that resource's lists", async () => {
  const result = await renderCatalog();
  catalogNames = ['Apron'];

  act(() => terminal.server.publishChange('catalog'));

  await waitFor(() => expect(result.current.items).toEqual(['Apron']));
});

test('a list reports being offline instead of loading forever', async () => {
  terminal.platform.network.setOnline(false);

  const result = await renderCatalog();

  expect(result.current.error.code).toBe('network_unavailable');
});

test('a list opened after an offline start loads on reconnect', async () => {
  terminal.platform.network.setOnline(false);
  await terminal.restart();
  const result = await renderCatalog();

  await act(terminal.reconnect);

  await waitFor(() => expect(result.current.items).toEqual(['Boots']));
});

test("a mutation brings the device's snapshot up to date", async () => {
  terminal.server.on('POST /stock/entries', () => {
    terminal.server.data.stock[0].qty = 36;
  });
  const result = renderWithServices(() => ({
    stock: usePointStock().data?.stock,
    receipt: useServerMutation({request: api => api.post('/stock/entries')}),
  }));

  act(() => result.current.receipt.mutate());

  await waitFor(() => expect(result.current.stock).toMatchObject([{qty: 36}]));
});

test('a downloaded file is deleted after it was shared', async () => {
  const {platform} = terminal;
  const uri = 'file:///stock.csv';
  const events = [];
  platform.files.download = async () => ({status: 200, uri});
  platform.share = {shareFile: async file => events.push(['shared', file.uri])};
  platform.files.discardTemporary = async file =>
    events.push(['deleted', file]);
  const result = renderWithServices(useShareDownload);

  act(() =>
    result.current.mutate({path: '/exports/stock', fileName: 'stock.csv'}),
  );

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(events).toEqual([
    ['shared', uri],
    ['deleted', uri],
  ]);
});
