import {createSlice} from '@reduxjs/toolkit';

// Tokens are not part of the store: they stay in src/api/credentials.js.
const sessionSlice = createSlice({
  name: 'session',
  initialState: {serverUrl: null, operator: null, hasExpired: false},
  reducers: {
    serverChanged: (session, {payload: serverUrl}) => ({
      serverUrl,
      operator: null,
      hasExpired: false,
    }),
    signedIn(session, {payload: operator}) {
      session.operator = operator;
      session.hasExpired = false;
    },
    operatorUpdated(session, {payload: operator}) {
      session.operator = operator;
    },
    signedOut(session) {
      session.operator = null;
    },
    sessionRejected(session) {
      session.operator = null;
      session.hasExpired = true;
    },
  },
  selectors: {
    selectServerUrl: session => session.serverUrl,
    selectOperator: session => session.operator,
    selectIsSignedIn: session => session.operator !== null,
    selectIsAdmin: session => session.operator?.role === 'admin',
    selectHasSessionExpired: session => session.hasExpired,
  },
});

export const {
  serverChanged,
  signedIn,
  operatorUpdated,
  signedOut,
  sessionRejected,
} = sessionSlice.actions;
export const {
  selectServerUrl,
  selectOperator,
  selectIsSignedIn,
  selectIsAdmin,
  selectHasSessionExpired,
} = sessionSlice.selectors;
export default sessionSlice.reducer;
