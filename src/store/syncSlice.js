import {createSlice} from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    pendingCount: 0,
    failedCount: 0,
    snapshotAt: null,
    errorCode: null,
  },
  reducers: {
    syncStatusChanged(status, {payload: changes}) {
      Object.assign(status, changes);
    },
  },
  selectors: {
    selectSyncStatus: status => status,
    selectIsOnline: status => status.isOnline,
  },
});

export const {syncStatusChanged} = syncSlice.actions;
export const {selectSyncStatus, selectIsOnline} = syncSlice.selectors;
export default syncSlice.reducer;
