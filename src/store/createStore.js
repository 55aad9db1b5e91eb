import {configureStore} from '@reduxjs/toolkit';
import deviceReducer from './deviceSlice';
import movementDraftReducer from './movementDraftSlice';
import preferencesReducer from './preferencesSlice';
import sessionReducer from './sessionSlice';
import startupReducer from './startupSlice';
import syncReducer from './syncSlice';

// The development-only checks time themselves, and their default of 32 ms warns on any busy machine.
const CHECK_OPTIONS = {warnAfter: 500};

export function createStore() {
  return configureStore({
    reducer: {
      startup: startupReducer,
      session: sessionReducer,
      device: deviceReducer,
      sync: syncReducer,
      preferences: preferencesReducer,
      movementDraft: movementDraftReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: CHECK_OPTIONS,
        serializableCheck: CHECK_OPTIONS,
      }),
  });
}
