import {createUnexpectedResponseError} from '../api/ApiError';
import {requestCompaction} from '../database/compaction';
import {
  deleteMetadata,
  getMetadata,
  updateMetadata,
} from '../database/metadataRepository';
import {deleteSnapshot} from '../database/snapshotRepository';
import {AppError} from '../domain/AppError';
import {parsePointQrText} from '../domain/pointQrCode';
import {selectDevice} from '../store/deviceSlice';
import {selectSyncStatus} from '../store/syncSlice';

export function createBinding({
  platform: {deviceInfo},
  store,
  storage,
  api,
  credentials,
  drafts,
}) {
  // Polls overlap with actions. These keep a slow reply from overwriting a newer one.
  let latestVersion = 0;
  let savedVersion = 0;

  const getDevice = () => selectDevice(store.getState());
  const getDeviceParams = () => ({params: {path: {deviceId: getDevice().id}}});

  /** Only an approved device may hold a snapshot. The outbox stays in every case. */
  async function saveDevice(device, version = ++latestVersion) {
    if (version < savedVersion) {
      return;
    }
    savedVersion = version;
    const hasDeletedSnapshot = await storage.write(async sql => {
      const {snapshotAt} = await getMetadata(sql);
      await updateMetadata(sql, {device});
      if (device?.status === 'approved' || snapshotAt === null) {
        return false;
      }
      await deleteSnapshot(sql);
      await requestCompaction(sql);
      return true;
    });
    if (hasDeletedSnapshot) {
      await drafts.discard();
      await storage.compactIfDue();
    }
  }

  function assertIsDevice(reply) {
    if (!reply?.id || !reply.status) {
      throw createUnexpectedResponseError('the device has no id or status');
    }
    return reply;
  }

  async function findPointId(qrText) {
    const code = parsePointQrText(qrText);
    if (code) {
      const {items} = await api.get('/points', {
        params: {query: {code, active: true}},
      });
      if (items.length > 0) {
        return items[0].id;
      }
    }
    throw new AppError('point_not_found', 'qrText names no active point');
  }

  /** Requests a binding to `pointId`, or to the point that `qrText` names. */
  async function bindDevice({pointId, qrText}) {
    const body = {
      pointId: pointId ?? (await findPointId(qrText)),
      installId: await deviceInfo.getInstallId(),
      name: await deviceInfo.getDeviceName(),
    };
    const {deviceToken, ...device} = assertIsDevice(
      await api.post('/devices/bind', {body}),
    );
    if (deviceToken) {
      await credentials.saveDeviceToken(deviceToken);
    }
    await saveDevice(device);
    return device;
  }

  /** Returns the device as the server has it, or null if it is unbound or unknown there. */
  async function refreshDevice() {
    if (!getDevice()) {
      return null;
    }
    const version = ++latestVersion;
    let device = null;
    try {
      device = assertIsDevice(
        await api.get('/devices/{deviceId}', getDeviceParams()),
      );
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
    }
    await saveDevice(device, version);
    return device;
  }

  /** An approved device receives the organisation with its snapshot. Admin screens need it on any other. */
  async function refreshOrganisation() {
    const organisation = await api.get('/organisation');
    await storage.write(sql => updateMetadata(sql, {organisation}));
  }

  async function changeDevice(send, path) {
    await saveDevice(assertIsDevice(await send(path, getDeviceParams())));
  }

  async function requestUnbind() {
    const {pendingCount} = selectSyncStatus(store.getState());
    if (pendingCount > 0) {
      throw new AppError(
        'movements_queued',
        `Cannot request an unbind with pendingCount=${pendingCount}`,
        {details: {count: pendingCount}},
      );
    }
    await changeDevice(api.post, '/devices/{deviceId}/unbind-request');
  }

  /** Handles a 403 about the device. As 'pending', it is polled until its real status is known. */
  async function handleRefusal(errorCode) {
    const device = getDevice();
    if (device?.status === 'approved') {
      const status = errorCode === 'revoked' ? 'revoked' : 'pending';
      await saveDevice({...device, status});
    }
  }

  async function clearServerData() {
    await credentials.saveDeviceToken(null);
    await saveDevice(null);
    await storage.write(deleteMetadata);
  }

  return {
    bindDevice,
    refreshDevice,
    refreshOrganisation,
    approveDevice: () => changeDevice(api.post, '/devices/{deviceId}/approve'),
    requestUnbind,
    cancelUnbindRequest: () =>
      changeDevice(api.delete, '/devices/{deviceId}/unbind-request'),
    handleRefusal,
    clearServerData,
  };
}
