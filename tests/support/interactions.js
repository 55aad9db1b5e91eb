import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses a control once it is enabled. Like a real press, it does not wait for an async handler. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens the code scanner with the button `buttonName`, and shows it a code that holds `text`. */
export async function scanCode(buttonName, text) {
  await pressButton(buttonName);
  const scanner = await screen.findByTestId('code-scanner');
  await act(async () => fireEvent(scanner, 'code', text));
}
