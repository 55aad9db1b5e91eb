export const config = {
  /** Prefills the sign-in screen. Set it when building for a single server. */
  defaultServerUrl: null,
  allowsCleartext: __DEV__,
};
