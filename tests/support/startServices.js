import {createHeadlessPlatform} from '../../dev/testing/createHeadlessPlatform';
import {createServices} from '../../src/services/createServices';
import {buildOperator} from './builders';
import {createFakeServer} from './createFakeServer';
import {VALID_CODE} from './defaultRoutes';

const startedServices = [];

afterEach(() =>
  Promise.all(startedServices.splice(0).map(services => services.stop())),
);

export async function signIn({services, server}) {
  const {email} = server.data.operator;
  await services.session.verifyCode({email, code: VALID_CODE});
  await services.sync.waitUntilIdle();
}

export async function bindDevice({services, server}, status = 'approved') {
  await services.binding.bindDevice({pointId: server.data.points[0].id});
  await services.sync.waitUntilIdle();
  server.data.device.status = status;
  await services.sync.syncNow();
}

async function launchServices(platform, server) {
  const services = createServices(platform, server);
  startedServices.push(services);
  await services.start();
  return services;
}

/** Acts like killing the app and opening it again on the same storage. */
export async function restartServices({services, server, platform}) {
  await services.stop();
  return launchServices(platform, server);
}

/** Starts the real services on in-memory storage and a fake server. They stop after each test. */
export async function startServices({
  signedIn = true,
  role = 'operator',
  deviceStatus = 'approved',
  data,
  platform = createHeadlessPlatform(),
  server = createFakeServer({operator: buildOperator({role}), ...data}),
} = {}) {
  const services = await launchServices(platform, server);
  const app = {services, server, platform};
  if (signedIn) {
    await signIn(app);
    if (deviceStatus !== 'unbound') {
      await bindDevice(app, deviceStatus);
    }
  }
  return app;
}
