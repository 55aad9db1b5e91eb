import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  FormScreen,
  ListRow,
  ListScreen,
  QueryList,
  TextField,
  TwoPane,
  useDetailSelection,
} from '../../src/components';
import {enterText, pressButton} from '../support/interactions';
import {PHONE, renderScreen, resizeWindow, TABLET} from '../support/renderApp';
import {mockBackButton} from '../support/systemEvents';

const ITEMS = [
  {id: 'gloves', name: 'Gloves', day: 'Today'},
  {id: 'helmet', name: 'Helmet', day: 'Today'},
  {id: 'boots', name: 'Boots', day: 'Yesterday'},
];

function renderList(query, listProps) {
  return renderScreen(
    <QueryList
      query={{items: [], ...query}}
      empty={{icon: 'hard-hat', title: 'No items yet'}}
      renderRow={item => <ListRow title={item.name} />}
      {...listProps}
    />,
  );
}

describe('QueryList', () => {
  test('shows a skeleton while loading', async () => {
    await renderList({isPending: true});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  });

  test('shows its empty state when there are no items', async () => {
    await renderList({});

    expect(screen.getByText('No items yet')).toBeVisible();
  });

  test('tells an empty search from an empty list', async () => {
    await renderList({}, {isFiltered: true});

    expect(screen.getByText('Nothing found')).toBeVisible();
  });

  test('shows a connection error as offline', async () => {
    await renderList({error: {code: 'network_unavailable'}});

    expect(screen.getByRole('heading', {name: 'No connection'})).toBeVisible();
  });

  test('offers a retry after an error', async () => {
    const refetch = jest.fn();
    await renderList({error: {code: 'internal_error'}, refetch});

    await pressButton('Try again');

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps its rows when a refetch fails', async () => {
    await renderList({items: ITEMS, error: {code: 'timeout'}});

    expect(screen.getByText('Gloves')).toBeVisible();
    expect(screen.getByText(/took too long/)).toBeVisible();
  });

  test('loads the next page at the end of the list', async () => {
    const loadMore = jest.fn();
    await renderList({items: ITEMS, loadMore});

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(loadMore).toHaveBeenCalled();
  });

  test('shows each section title once', async () => {
    await renderList({items: ITEMS}, {getSectionTitle: item => item.day});

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual(['Today', 'Yesterday']);
  });
});

describe('TwoPane on a tablet', () => {
  function ItemPanes() {
    const selection = useDetailSelection('Item', 'itemId');
    return (
      <TwoPane
        selection={selection}
        placeholder={{icon: 'hard-hat', title: 'Choose an item'}}
        list={
          <ListScreen
            title="Items"
            query={{items: ITEMS}}
            renderRow={item => (
              <ListRow
                title={item.name}
                onPress={() => selection.openDetail(item.id)}
              />
            )}
          />
        }
        renderDetail={id => (
          <FormScreen title="Item" initialValues={{sku: id}}>
            <TextField name="sku" label="SKU" />
          </FormScreen>
        )}
      />
    );
  }

  let pressBackButton;

  beforeEach(async () => {
    pressBackButton = mockBackButton();
    await renderScreen(<ItemPanes />, {window: TABLET});
    await pressButton('Gloves');
  });

  test('shows the detail of the pressed row beside the list', async () => {
    await pressButton('Helmet');

    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('helmet');
  });

  test('asks before another row replaces unsaved changes', async () => {
    await enterText('SKU', 'GLV-C5');

    await pressButton('Helmet');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('GLV-C5');
  });

  test('keeps unsaved changes when the window narrows', async () => {
    await enterText('SKU', 'GLV-C5');

    resizeWindow(PHONE);

    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('GLV-C5');
  });

  test("returns to the list on Android's back button in a narrowed window", async () => {
    resizeWindow(PHONE);

    await pressBackButton();

    expect(screen.getByText('Helmet')).toBeVisible();
  });

  test('asks before Back discards changes in a narrowed window', async () => {
    await enterText('SKU', 'GLV-C5');
    resizeWindow(PHONE);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
