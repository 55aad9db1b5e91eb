import {replaceEqualDeep} from '@tanstack/react-query';
import {createDatabase} from '../database/createDatabase';
import {getMetadata} from '../database/metadataRepository';
import {getOutboxCounts} from '../database/outboxRepository';
import {deviceStateLoaded} from '../store/deviceSlice';
import {syncStatusChanged} from '../store/syncSlice';

/** Wraps the database so that every write updates the store and the screens' local queries. */
export function createStorage({platform, store, queryClient}) {
  const database = createDatabase(platform);

  function publishState({metadata, counts}) {
    const {device, point, organisation, clockOffsetMs, snapshotAt} = metadata;
    const hasSnapshot = snapshotAt !== null;
    const deviceState = {
      device,
      point,
      organisation,
      clockOffsetMs,
      hasSnapshot,
    };
    // Unchanged objects keep their identity, so their subscribers do not render again.
    store.dispatch(
      deviceStateLoaded(replaceEqualDeep(store.getState().device, deviceState)),
    );
    store.dispatch(syncStatusChanged({...counts, snapshotAt}));
    queryClient.invalidateQueries({queryKey: ['local']});
  }

  async function write(operation) {
    // The state is read inside the transaction, so a write that has committed never throws.
    const {result, ...state} = await database.write(async sql => ({
      result: await operation(sql),
      metadata: await getMetadata(sql),
      counts: await getOutboxCounts(sql),
    }));
    publishState(state);
    return result;
  }

  return {...database, write, writeWithoutPublishing: database.write};
}
