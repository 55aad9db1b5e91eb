/** The native objects behind VisionCamera, which reaches them through Nitro. */
const createSubscription = () => ({remove() {}});

function createSession() {
  const startListeners = new Set();
  return {
    configure: jest.fn(async () => [{dispose() {}}]),
    start: jest.fn(async () => startListeners.forEach(listener => listener())),
    stop: async () => {},
    dispose() {},
    addOnStartedListener(listener) {
      startListeners.add(listener);
      return {remove: () => startListeners.delete(listener)};
    },
    addOnErrorListener: createSubscription,
  };
}

export const mockDeviceFactory = {
  cameraDevices: [],
  addOnCameraDevicesChangedListener: createSubscription,
};

export const mockCameraFactory = {
  session: createSession(),
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
  createDeviceFactory: async () => mockDeviceFactory,
  createCameraSession: async () => mockCameraFactory.session,
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createPhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({filePath: '/app data/tmp/photo.jpeg'}),
  })),
  createObjectOutput: jest.fn(() => ({
    setOnObjectsScannedCallback(callback) {
      this.onObjectsScanned = callback;
    },
  })),
};

export const mockBarcodeScannerFactory = {
  createBarcodeScannerOutput: jest.fn(() => ({})),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name =>
      ({
        CameraFactory: mockCameraFactory,
        BarcodeScannerFactory: mockBarcodeScannerFactory,
      })[name] ?? {},
  },
  callback: handler => ({f: handler}),
  getHostComponent: name => name,
}));
