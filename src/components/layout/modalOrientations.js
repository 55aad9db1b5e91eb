/** Without this list, iOS shows a Modal in portrait only. */
export const MODAL_ORIENTATIONS = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];
