import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEmployee} from '../../support/builders';
import {renderHome, setOnline} from '../../support/handover';
import {pressButton, scanCode} from '../../support/interactions';

const employees = [
  buildEmployee({name: 'José Araújo', badgeNo: '00420'}),
  buildEmployee({name: 'Lena Fischer', badgeNo: '420', hasFace: true}),
];

async function openFullSearch() {
  const app = await renderHome({employees});
  await setOnline(app, false);
  await pressButton('Identify employee');
  await screen.findByText('Lena Fischer');
}

async function openSearchWithoutFace() {
  const app = await renderHome({employees});
  await pressButton('Identify employee');
  await pressButton('No face on file?');
  await screen.findByText('José Araújo');
  return app;
}

function submitText(text) {
  return act(async () =>
    fireEvent(screen.getByRole('searchbox'), 'submitEditing', {
      nativeEvent: {text},
    }),
  );
}

async function expectEquipmentOf(name) {
  await screen.findByText('Found by search');
  expect(screen.getByText(name)).toBeOnTheScreen();
}

test('a typed name matches without case or accents', async () => {
  await openFullSearch();

  fireEvent.changeText(screen.getByRole('searchbox'), 'ARAUJO');

  await waitFor(() =>
    expect(screen.queryByText('Lena Fischer')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('José Araújo')).toBeOnTheScreen();
});

test.each([
  ['00420', 'José Araújo'],
  ['420', 'Lena Fischer'],
])('a keyboard-type reader that sends %s opens %s', async (badgeNo, name) => {
  await openFullSearch();

  await submitText(badgeNo);

  await expectEquipmentOf(name);
});

test('a scanned badge opens its employee', async () => {
  await openFullSearch();

  await scanCode('Scan badge', '00420');

  await expectEquipmentOf('José Araújo');
});

test('an unknown scanned badge is named in a notice', async () => {
  await openFullSearch();

  await scanCode('Scan badge', '99999');

  expect(await screen.findByText('Nobody has badge 99999.')).toBeOnTheScreen();
});

test('an unknown badge from a keyboard-type reader empties the field for the next', async () => {
  await openFullSearch();

  fireEvent.changeText(screen.getByRole('searchbox'), '99999');
  await submitText('99999');

  expect(await screen.findByText('Nobody has badge 99999.')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('offline, the screen says how old the list is', async () => {
  await openFullSearch();

  expect(screen.getByText(/^No connection\. Last updated/)).toBeOnTheScreen();
});

describe('"No face on file?"', () => {
  test('does not list an employee with an enrolled face', async () => {
    await openSearchWithoutFace();

    expect(screen.queryByText('Lena Fischer')).not.toBeOnTheScreen();
  });

  test('lists everyone once the device is offline', async () => {
    await setOnline(await openSearchWithoutFace(), false);

    expect(await screen.findByText('Lena Fischer')).toBeOnTheScreen();
  });

  test('does not open the badge of an employee with an enrolled face', async () => {
    await openSearchWithoutFace();

    await submitText('420');

    expect(
      await screen.findByText(/^Lena Fischer has a face on file/),
    ).toBeOnTheScreen();
  });
});
