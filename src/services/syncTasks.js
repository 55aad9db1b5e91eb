import {selectDeviceStatus, selectHasSnapshot} from '../store/deviceSlice';
import {syncStatusChanged} from '../store/syncSlice';
import {createOutboxSender} from '../sync/outbox';
import {createRetryingTask} from '../sync/retryingTask';
import {createSnapshotFetcher} from '../sync/snapshotFetcher';
import {sendPendingUploads} from '../sync/uploads';

/** Creates the background tasks. They are independent, so a stuck upload delays nothing else. */
export function createSyncTasks({
  platform: {files},
  store,
  storage,
  api,
  session,
  binding,
  canConnect,
}) {
  const isApproved = () => selectDeviceStatus(store.getState()) === 'approved';
  const canFetch = () => canConnect() && isApproved();
  // Until a snapshot names the server, the stored serverId may be that of an earlier one at this address.
  const canSend = () => canFetch() && selectHasSnapshot(store.getState());
  const dependencies = {api, storage, files};

  function publishStatus() {
    const error = [movements, uploads, snapshot]
      .map(task => task.getStatus().error)
      .find(Boolean);
    store.dispatch(
      syncStatusChanged({
        errorCode: error ? (error.code ?? 'unexpected_response') : null,
      }),
    );
  }

  function createTask(canRun, operation) {
    return createRetryingTask({canRun, operation, onChange: publishStatus});
  }

  const uploads = createTask(canSend, () =>
    sendPendingUploads({...dependencies, canSend}),
  );

  const movements = createTask(
    canSend,
    createOutboxSender({
      ...dependencies,
      canSend,
      // A movement must not inherit the long delay that a stalled one has reached.
      onFirstAttempt: () => movements.resetBackoff(),
      onAnswered() {
        uploads.run();
        snapshot.runUnlessBackingOff();
      },
    }),
  );

  const fetchSnapshot = createSnapshotFetcher({
    ...dependencies,
    canFetch,
    // A full fetch supplies the serverId of earlier movements, and requeues any that the server lost.
    onFullFetch: movements.run,
  });

  const snapshot = createTask(canConnect, async () => {
    if (isApproved()) {
      await fetchSnapshot();
      // The snapshot may report a movement as stored whose POST reply was lost.
      uploads.runUnlessBackingOff();
    } else {
      await binding.refreshDevice();
      await binding.refreshOrganisation();
    }
    await storage.compactIfDue();
  });

  const operator = createTask(canConnect, session.refreshOperator);

  return {movements, uploads, snapshot, operator};
}
