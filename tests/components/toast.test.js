import {act, screen} from '@testing-library/react-native';
import {
  Button,
  Screen,
  TwoPane,
  useDetailSelection,
  useToast,
} from '../../src/components';
import {pressButton} from '../support/interactions';
import {renderScreen, TABLET} from '../support/renderApp';

function SaveScreen() {
  const showToast = useToast();
  return (
    <Screen
      footer={<Button label="Save" onPress={() => showToast('Saved')} />}
    />
  );
}

function Panes() {
  return (
    <TwoPane
      selection={useDetailSelection('Item', 'itemId')}
      defaultId="gloves"
      list={<Screen title="Items" />}
      renderDetail={() => <SaveScreen />}
    />
  );
}

test('a toast shows in only one of two panes', async () => {
  await renderScreen(<Panes />, {window: TABLET});

  await pressButton('Save');

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('a toast hides itself', async () => {
  await renderScreen(<SaveScreen />);
  await pressButton('Save');
  await screen.findByText('Saved');

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
