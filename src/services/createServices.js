import {io} from 'socket.io-client';
import {createApi} from '../api/createApi';
import {createCredentials} from '../api/credentials';
import {requeueSendingMovements} from '../database/outboxRepository';
import {createStore} from '../store/createStore';
import {selectServerUrl} from '../store/sessionSlice';
import {
  startupBegan,
  startupFailed,
  startupFinished,
} from '../store/startupSlice';
import {selectIsOnline} from '../store/syncSlice';
import {deleteOrphanedMedia} from '../sync/mediaCleanup';
import {createBinding} from './binding';
import {createQueryClient} from './createQueryClient';
import {createDrafts} from './drafts';
import {createHistory} from './history';
import {createLocation} from './location';
import {createMovements} from './movements';
import {createPreferences} from './preferences';
import {createRoster} from './roster';
import {createSession} from './session';
import {createStorage} from './storage';
import {createSync} from './sync';

/**
 * Wires everything below the screens to the platform's adapters.
 * Nothing here imports React Native, so the same code runs in Node.
 */
export function createServices(
  platform,
  {fetch = request => globalThis.fetch(request), connectSocket = io} = {},
) {
  const store = createStore();
  const queryClient = createQueryClient();
  const getServerUrl = () => selectServerUrl(store.getState());
  const storage = createStorage({platform, store, queryClient});
  const credentials = createCredentials({
    secureStorage: platform.secureStorage,
    getServerUrl,
  });
  const api = createApi({
    fetch,
    files: platform.files,
    credentials,
    getServerUrl,
    isOnline: () => selectIsOnline(store.getState()),
    onSessionRejected: () => session.handleRejection(),
    onDeviceRefused: errorCode => binding.handleRefusal(errorCode),
  });

  const base = {platform, store, queryClient, storage, credentials, api};
  const preferences = createPreferences(base);
  const location = createLocation(base);
  // The promise of each Confirm in progress, by movement id.
  const pendingConfirmations = new Map();
  const drafts = createDrafts({...base, pendingConfirmations});
  const binding = createBinding({...base, drafts});
  const session = createSession({...base, binding, drafts});
  const sync = createSync({...base, session, binding, connectSocket});

  let isRunning = false;

  async function start() {
    if (isRunning) {
      return;
    }
    store.dispatch(startupBegan());
    try {
      await preferences.load();
      await session.load();
      await storage.open();
      await storage.write(requeueSendingMovements);
      // A leftover file must not keep the app from opening.
      await deleteOrphanedMedia({storage, files: platform.files}).catch(
        () => {},
      );
      await sync.start();
      isRunning = true;
      store.dispatch(startupFinished());
    } catch (error) {
      console.error('Start-up failed', error);
      store.dispatch(startupFailed());
    }
  }

  async function stop() {
    isRunning = false;
    sync.stop();
    queryClient.clear();
    await storage.close();
  }

  // React may mount, unmount and mount again without waiting in between.
  let lifecycle = Promise.resolve();
  function enqueueStep(step) {
    lifecycle = lifecycle.then(step, step);
    return lifecycle;
  }

  return {
    platform,
    store,
    queryClient,
    api,
    preferences,
    location,
    drafts,
    binding,
    session,
    sync,
    roster: createRoster({...base, sync}),
    history: createHistory(base),
    movements: createMovements({...base, location, sync, pendingConfirmations}),
    start: () => enqueueStep(start),
    stop: () => enqueueStep(stop),
  };
}
