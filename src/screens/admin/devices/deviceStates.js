/** How each result of `getDeviceState` looks, and the section of the list that it belongs to. */
export const DEVICE_STATES = {
  pending: {section: 'waiting', tone: 'warning', icon: 'clock-outline'},
  unbindRequested: {
    section: 'waiting',
    tone: 'warning',
    icon: 'link-variant-off',
  },
  approved: {section: 'inUse', tone: 'success', icon: 'check'},
  rejected: {section: 'notInUse', tone: 'error', icon: 'close'},
  revoked: {section: 'notInUse', tone: 'neutral', icon: 'cancel'},
};
