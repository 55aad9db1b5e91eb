import {buildPointQrText} from '../../src/domain/pointQrCode';
import {
  selectCanRecordMovements,
  selectDevice,
  selectDeviceStatus,
  selectTimeZone,
} from '../../src/store/deviceSlice';
import {buildOrganisation} from '../support/builders';
import {startTerminal} from '../support/startTerminal';

test("a point's QR code requests a binding to that point", async () => {
  const terminal = await startTerminal({deviceStatus: 'unbound'});
  const [point] = terminal.server.data.points;

  await terminal.services.binding.bindDevice({
    qrText: buildPointQrText(point.code),
  });

  expect(terminal.select(selectDevice)).toMatchObject({
    status: 'pending',
    pointId: point.id,
  });
});

test.each(['MAIN', 'kitpoint:point:', 'kitpoint:point:OTHER'])(
  'the QR text "%s" names no point',
  async qrText => {
    const {services} = await startTerminal({deviceStatus: 'unbound'});

    await expect(services.binding.bindDevice({qrText})).rejects.toMatchObject({
      code: 'point_not_found',
    });
  },
);

test('a pending device cannot record a movement', async () => {
  const terminal = await startTerminal({deviceStatus: 'pending'});

  await expect(terminal.issue()).rejects.toMatchObject({
    code: 'device_not_approved',
  });
});

test('an approval announced by a live update is followed by the snapshot', async () => {
  const terminal = await startTerminal({deviceStatus: 'pending'});

  terminal.server.data.device.status = 'approved';
  terminal.server.publishChange('device');
  await terminal.waitUntilIdle();

  expect(terminal.select(selectCanRecordMovements)).toBe(true);
});

test('a slow poll does not undo an approval', async () => {
  const terminal = await startTerminal({deviceStatus: 'pending'});
  const {binding} = terminal.services;
  const pendingDevice = {...terminal.server.data.device};
  terminal.server.on('GET /devices/{id}', async () => {
    await binding.approveDevice();
    return pendingDevice;
  });

  await binding.refreshDevice();

  expect(terminal.select(selectDeviceStatus)).toBe('approved');
});

test('a device that the server no longer knows becomes unbound', async () => {
  const terminal = await startTerminal();

  terminal.server.data.device = null;
  await terminal.services.sync.syncNow();

  expect(terminal.select(selectDeviceStatus)).toBe('unbound');
});

test("an unbound device learns the organisation's time zone", async () => {
  const terminal = await startTerminal({
    deviceStatus: 'unbound',
    data: {organisation: buildOrganisation({timeZone: 'Europe/Lisbon'})},
  });

  expect(terminal.select(selectTimeZone)).toBe('Europe/Lisbon');
});

test('an unbind request leaves the device usable until it is approved', async () => {
  const terminal = await startTerminal();

  await terminal.services.binding.requestUnbind();

  expect(terminal.select(selectDevice).unbindRequestedAt).not.toBeNull();
  expect(terminal.select(selectCanRecordMovements)).toBe(true);
});

test('an unbind request is refused while movements are queued', async () => {
  const terminal = await startTerminal();
  await terminal.queueIssuesOffline(1);

  await expect(terminal.services.binding.requestUnbind()).rejects.toMatchObject(
    {code: 'movements_queued'},
  );
});
