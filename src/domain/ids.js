import uuid from 'react-native-uuid';

/** Creates a record id. It comes from Math.random, so it must never serve as a key or token. */
export function createId() {
  return uuid.v4();
}
