import {createSlice} from '@reduxjs/toolkit';

const startupSlice = createSlice({
  name: 'startup',
  initialState: {status: 'loading'},
  reducers: {
    startupBegan: () => ({status: 'loading'}),
    startupFinished: () => ({status: 'ready'}),
    startupFailed: () => ({status: 'failed'}),
  },
  selectors: {selectStartupStatus: startup => startup.status},
});

export const {startupBegan, startupFinished, startupFailed} =
  startupSlice.actions;
export const {selectStartupStatus} = startupSlice.selectors;
export default startupSlice.reducer;
