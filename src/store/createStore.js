import {configureStore} from '@reduxjs/toolkit';
import deviceReducer from './deviceSlice';
import movementDraftReducer from './movementDraftSlice';
import preferencesReducer from './preferencesSlice';
import sessionReducer from './sessionSlice';
import startupReducer from './startupSlice';
import syncReducer from './syncSlice';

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
  });
}
