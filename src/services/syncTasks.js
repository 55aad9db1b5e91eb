import {selectDeviceStatus} from '../store/deviceSlice';
import {syncStatusChanged} from '../store/syncSlice';
import {sendQueuedMovements} from '../sync/outbox';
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
  const canSync = () => canConnect() && isApproved();
  const dependencies = {api, storage, files, canSync};

  function publishStatus() {
    const statuses = [movements, uploads, snapshot].map(task =>
      task.getStatus(),
    );
    const error = statuses.find(status => status.error)?.error;
    store.dispatch(
      syncStatusChanged({
        isSyncing: statuses.some(status => status.isRunning),
        errorCode: error ? (error.code ?? 'unexpected_response') : null,
      }),
    );
  }

  function createTask(canRun, operation) {
    return createRetryingTask({canRun, operation, onChange: publishStatus});
  }

  const uploads = createTask(canSync, () => sendPendingUploads(dependencies));

  const movements = createTask(canSync, () =>
    sendQueuedMovements({
      ...dependencies,
      onAnswered() {
        uploads.run();
        snapshot.runUnlessBackingOff();
      },
    }),
  );

  const fetchSnapshot = createSnapshotFetcher({
    ...dependencies,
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
  });

  const operator = createTask(canConnect, session.refreshOperator);

  return {movements, uploads, snapshot, operator};
}
