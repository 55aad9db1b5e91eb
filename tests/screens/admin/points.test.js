import {screen, waitFor} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg from 'react-native-svg';
import {
  getRequestBodies,
  openAdminTile,
  serveRecords,
} from '../../support/adminMenu';
import {buildPoint, IMAGE_BASE64} from '../../support/builders';
import {enterText, pressButton} from '../../support/interactions';

const point = buildPoint({
  name: 'North Gate',
  code: 'NG/01',
  lat: null,
  lng: null,
});

const openPoints = () =>
  openAdminTile('Points', serveRecords('points', [point]));

async function openPoint() {
  const app = await openPoints();
  await pressButton(/North Gate/);
  await screen.findByText('QR code');
  return app;
}

test('the list leads to the items that are running low', async () => {
  await openAdminTile('Points', {
    ...serveRecords('points', [point]),
    ...serveRecords('stock', []),
  });

  await pressButton(/2 items are running low/);

  expect(await screen.findByText('Low stock')).toBeOnTheScreen();
});

test('an added point appears in the list', async () => {
  await openPoints();
  await pressButton('Add point');

  await enterText('Name', 'Workshop');
  await enterText('Code', 'WS');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: /Workshop/}),
  ).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const {server} = await openPoint();
  await pressButton('Edit point');

  await enterText('Name', 'South Gate');
  await pressButton('Save');

  expect(getRequestBodies(server, 'PATCH /points/{id}')).toEqual([
    {name: 'South Gate'},
  ]);
});

test('a latitude needs a longitude', async () => {
  await openPoint();
  await pressButton('Edit point');

  await enterText('Latitude', '-23,5');
  await pressButton('Save');

  expect(await screen.findByText('Fill in both, or neither')).toBeOnTheScreen();
});

test('the QR code holds the text that binding scans', async () => {
  await openPoint();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    'kitpoint:point:NG/01',
  );
});

test('the QR code is shared as a PNG with a safe file name', async () => {
  const {platform} = await openPoint();
  screen.UNSAFE_getByType(QRCode).findByType(Svg).instance.toDataURL =
    callback => callback(IMAGE_BASE64);

  await pressButton('Share QR code');

  await waitFor(() =>
    expect(platform.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: 'kitpoint-NG-01.png',
        mimeType: 'image/png',
      }),
    ),
  );
});
