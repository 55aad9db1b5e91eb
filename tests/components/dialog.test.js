import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {FormSheet, TextField} from '../../src/components';
import {enterText} from '../support/interactions';
import {PHONE, renderScreen, resizeWindow, TABLET} from '../support/renderApp';

describe('a form in a dialog on a tablet', () => {
  let onClose;

  beforeEach(async () => {
    onClose = jest.fn();
    await renderScreen(
      <FormSheet
        visible
        title="Edit"
        initialValues={{sku: ''}}
        onClose={onClose}>
        <TextField name="sku" label="SKU" />
      </FormSheet>,
      {window: TABLET},
    );
  });

  test("closes on Android's back button", () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before the back button discards typed text', async () => {
    await enterText('SKU', 'GLV-C5');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps typed text when a narrower window makes it a sheet', async () => {
    await enterText('SKU', 'GLV-C5');

    resizeWindow(PHONE);

    expect(await screen.findByLabelText('SKU')).toHaveDisplayValue('GLV-C5');
  });
});
