import {createFaultyNetwork} from './faultyNetwork';
import {startHeadlessDevice} from './headlessDevice';

/** Starts a device behind a faulty network. Its `synchronise` syncs, and restarts the app after a crash. */
export async function startFaultyDevice({email, point, random}) {
  const pendingCrashes = [];
  let notifyCrash = () => {};
  const network = createFaultyNetwork({
    random,
    // The request stays in flight until the app has been restarted.
    onCrash: () =>
      new Promise(resolve => {
        pendingCrashes.push(resolve);
        notifyCrash();
      }),
  });
  const device = await startHeadlessDevice({
    email,
    point,
    fetch: network.fetch,
  });

  async function synchronise() {
    if (pendingCrashes.length === 0) {
      await new Promise(resolve => {
        notifyCrash = resolve;
        device.services.sync.syncNow().then(resolve);
      });
    }
    const crashes = pendingCrashes.splice(0);
    if (crashes.length > 0) {
      await device.restart();
      crashes.forEach(endRequest => endRequest());
    }
  }

  return Object.assign(device, {network, synchronise});
}
