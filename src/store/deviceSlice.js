import {createSlice} from '@reduxjs/toolkit';

// A copy of the database's metadata, which is the source of truth.
const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    device: null,
    point: null,
    organisation: null,
    hasSnapshot: false,
    clockOffsetMs: 0,
  },
  reducers: {
    deviceStateLoaded: (state, {payload}) => payload,
  },
  selectors: {
    selectDevice: state => state.device,
    selectDeviceStatus: state => state.device?.status ?? 'unbound',
    selectPoint: state => state.point,
    selectOrganisation: state => state.organisation,
    selectTimeZone: state => state.organisation?.timeZone ?? 'UTC',
    selectHasSnapshot: state => state.hasSnapshot,
    selectClockOffset: state => state.clockOffsetMs,
    selectCanRecordMovements: state =>
      state.device?.status === 'approved' &&
      state.hasSnapshot &&
      state.point.active,
  },
});

export const {deviceStateLoaded} = deviceSlice.actions;
export const {
  selectDevice,
  selectDeviceStatus,
  selectPoint,
  selectOrganisation,
  selectTimeZone,
  selectHasSnapshot,
  selectClockOffset,
  selectCanRecordMovements,
} = deviceSlice.selectors;
export default deviceSlice.reducer;
