import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {
  FormScreen,
  ListDetailScreen,
  ListRow,
  TextField,
  useDetailSelection,
} from '../../src/components';
import {enterText, pressButton} from '../support/interactions';
import {PHONE, renderScreen, resizeWindow, TABLET} from '../support/renderApp';

function ItemsScreen({initialIds = ['gloves', 'helmet']}) {
  const [ids, setIds] = useState(initialIds);
  return (
    <ListDetailScreen
      title="Items"
      selection={useDetailSelection('Item', 'itemId')}
      query={{items: ids.map(id => ({id}))}}
      addAction={{
        label: 'Prepend a row',
        onPress: () => setIds(['boots', ...ids]),
      }}
      renderRow={(item, rowProps) => <ListRow title={item.id} {...rowProps} />}
      renderDetail={id => (
        <FormScreen title="Item" initialValues={{sku: id}}>
          <TextField name="sku" label="SKU" />
        </FormScreen>
      )}
      placeholder={{icon: 'hard-hat', title: 'Choose an item'}}
    />
  );
}

test('a phone opens no row by itself', async () => {
  await renderScreen(<ItemsScreen />);

  expect(screen.queryByLabelText('SKU')).not.toBeOnTheScreen();
});

test('an empty list on a tablet sits beside the placeholder', async () => {
  await renderScreen(<ItemsScreen initialIds={[]} />, {window: TABLET});

  expect(screen.getByText('Choose an item')).toBeVisible();
});

describe('the first row on a tablet', () => {
  beforeEach(() => renderScreen(<ItemsScreen />, {window: TABLET}));

  test('opens by itself', () => {
    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('gloves');
  });

  test('stays open when a new row comes before it', async () => {
    await pressButton('Prepend a row');

    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('gloves');
  });

  test('gives way to the list when the window narrows', () => {
    resizeWindow(PHONE);

    expect(screen.getByText('helmet')).toBeVisible();
  });

  test('keeps unsaved changes when the window narrows', async () => {
    await enterText('SKU', 'GLV-C5');

    resizeWindow(PHONE);

    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('GLV-C5');
  });
});
