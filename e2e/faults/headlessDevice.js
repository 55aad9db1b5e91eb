import {expect} from '@playwright/test';
import {io} from 'socket.io-client';
import {createHeadlessPlatform} from '../../dev/testing/createHeadlessPlatform';
import {createServices} from '../../src/services/createServices';
import {selectSyncStatus} from '../../src/store/syncSlice';
import {takeSignInCode} from '../support/mailbox';
import {stack} from '../support/stack';

const startedDevices = [];

/** Runs the app's real services and SQLite in this process, signed in and pending for `point`. */
export async function startHeadlessDevice({email, point, fetch}) {
  const platform = createHeadlessPlatform({serverUrl: stack.urls.api});
  let socket = null;
  const connectSocket = (...args) => (socket = io(...args));

  const device = {
    platform,
    point,
    services: null,
    /** Opens the app again without closing it first, which cuts off any open transaction. */
    async restart() {
      device.services?.sync.stop();
      device.services = createServices(platform, {fetch, connectSocket});
      await device.services.start();
    },
    /** After this, only a live update or the poll makes the app fetch. */
    async waitUntilListening() {
      await expect.poll(() => socket.connected).toBe(true);
      await device.services.sync.waitUntilIdle();
    },
    select: selector => selector(device.services.store.getState()),
    getPendingCount: () => device.select(selectSyncStatus).pendingCount,
  };

  startedDevices.push(device);
  await device.restart();
  const {session, binding} = device.services;
  await session.requestCode({email});
  await session.verifyCode({email, code: await takeSignInCode(email)});
  const {id} = await binding.bindDevice({pointId: point.id});
  return Object.assign(device, {id});
}

export async function approveDevice(admin, device) {
  await admin.post(`/devices/${device.id}/approve`);
  await device.services.sync.syncNow();
}

export async function stopHeadlessDevices() {
  await Promise.all(
    startedDevices.splice(0).map(({services}) => services.stop()),
  );
}
