import {onlineManager} from '@tanstack/react-query';
import {selectDevice} from '../store/deviceSlice';
import {
  selectIsSignedIn,
  selectOperator,
  selectServerUrl,
} from '../store/sessionSlice';
import {selectIsOnline, syncStatusChanged} from '../store/syncSlice';
import {createLiveUpdates} from '../sync/liveUpdates';
import {createSyncTasks} from './syncTasks';

const POLL_INTERVAL_MS = 60_000;

/** Decides when the sync tasks run: on sign-in, approval, reconnect, foreground, a live update and a poll. */
export function createSync(dependencies) {
  const {platform, store, queryClient, credentials, connectSocket} =
    dependencies;
  let stopListeners = null;
  let isForeground = true;
  let conditionsKey = null;

  function canConnect() {
    const state = store.getState();
    return (
      stopListeners !== null && selectIsSignedIn(state) && selectIsOnline(state)
    );
  }

  const tasks = createSyncTasks({...dependencies, canConnect});
  const allTasks = Object.values(tasks);

  const liveUpdates = createLiveUpdates({
    connectSocket,
    credentials,
    getServerUrl: () =>
      canConnect() && isForeground ? selectServerUrl(store.getState()) : null,
    onConnected: syncNow,
    onChanged: handleRemoteChange,
  });

  function handleRemoteChange(resource) {
    const names = [resource === 'device' ? 'devices' : resource, 'overview'];
    queryClient.invalidateQueries({
      predicate: ({queryKey: [name, kind]}) =>
        names.includes(name) && kind !== 'image',
    });
    tasks.snapshot.run();
  }

  async function waitUntilIdle() {
    // One task can start another, so a single pass is not enough.
    while (allTasks.some(task => task.getStatus().isRunning)) {
      await Promise.all(allTasks.map(task => task.waitUntilIdle()));
    }
  }

  /** Runs every task now. The promise resolves when all are idle, and never rejects. */
  function syncNow() {
    allTasks.forEach(task => task.run());
    return waitUntilIdle();
  }

  async function pollServer() {
    if (isForeground) {
      await Promise.all(allTasks.map(task => task.runUnlessBackingOff()));
      liveUpdates.reconnectIfRefused();
    }
  }

  async function handleConditionsChange() {
    const state = store.getState();
    const operator = selectOperator(state);
    const device = selectDevice(state);
    const scope = [
      operator?.id,
      operator?.role,
      device?.id,
      device?.pointId,
      device?.status,
    ];
    const key = JSON.stringify([canConnect(), isForeground, scope]);
    if (key === conditionsKey) {
      return;
    }
    conditionsKey = key;
    liveUpdates.updateConnection(scope);
    // Timers stop in the background, so no earlier retry is relied on.
    allTasks.forEach(task => task.resetBackoff());
    await syncNow();
    // The sync has replaced an expired access token.
    liveUpdates.reconnectIfRefused();
  }

  function setOnline(isOnline) {
    store.dispatch(syncStatusChanged({isOnline}));
    onlineManager.setOnline(isOnline);
  }

  async function start() {
    const unsubscribeFromNetwork = platform.network.subscribe(setOnline);
    setOnline(await platform.network.isOnline());
    const unsubscribeFromStore = store.subscribe(handleConditionsChange);
    const pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
    stopListeners = () => {
      unsubscribeFromNetwork();
      unsubscribeFromStore();
      clearInterval(pollTimer);
    };
    handleConditionsChange();
  }

  function stop() {
    stopListeners?.();
    stopListeners = null;
    handleConditionsChange();
  }

  async function setForeground(value) {
    isForeground = value;
    handleConditionsChange();
    // iOS does not deliver network changes to an app in the background.
    if (isForeground) {
      setOnline(await platform.network.isOnline());
    }
  }

  return {
    start,
    stop,
    setForeground,
    syncNow,
    waitUntilIdle,
    sendOutbox: tasks.movements.run,
    pullChanges: tasks.snapshot.run,
  };
}
