import {screen, waitFor} from '@testing-library/react-native';
import {
  buildHeldByMarta,
  getButton,
  helmet,
  openEquipment,
} from '../../support/handover';
import {pressButton, pressControl} from '../../support/interactions';

async function openDamagedReturn() {
  const app = await openEquipment({assignments: [buildHeldByMarta(helmet)]});
  await pressButton('Return');
  await pressControl('radio', 'Damaged');
  await pressButton('Next');
  return app;
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await waitFor(() =>
    expect(screen.queryByTestId('camera')).not.toBeOnTheScreen(),
  );
}

test('a damaged return cannot go on without a photo', async () => {
  await openDamagedReturn();

  expect(getButton('Next')).toBeDisabled();
});

test('a damaged return goes on with one photo', async () => {
  await openDamagedReturn();

  await takePhoto();

  expect(getButton('Next')).toBeEnabled();
});

test('no photo can be added after the fifth', async () => {
  await openDamagedReturn();

  for (let photoCount = 0; photoCount < 5; photoCount++) {
    await takePhoto();
  }

  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  expect(screen.queryByText('Add photo')).not.toBeOnTheScreen();
});

test('removing a photo deletes its file', async () => {
  const {platform, services} = await openDamagedReturn();
  await takePhoto();
  const [{path}] = (await services.drafts.load()).draft.photos;

  await pressButton('Remove photo 1');

  expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
  expect(await platform.files.exists(path)).toBe(false);
});

test('a photo that cannot be stored shows an error and is not counted', async () => {
  const {platform} = await openDamagedReturn();
  jest
    .spyOn(platform.files, 'importFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await takePhoto();

  expect(screen.getByText(/^This device couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});
