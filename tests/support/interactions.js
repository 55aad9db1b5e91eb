import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses a control once it appears, and lets the promises that it starts settle. */
export async function press(role, name) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return press('button', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
