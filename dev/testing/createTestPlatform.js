/* eslint-env jest */
import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {
  createHeadlessPlatform,
  createPermissionState,
} from './createHeadlessPlatform';

export const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

function CameraView({ref, onReady}) {
  const onReadyRef = useRef(onReady);
  useEffect(() => {
    onReadyRef.current?.();
  }, []);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({uri: `data:image/png;base64,${PIXEL_PNG_BASE64}`}),
  }));
  return <View testID="camera" />;
}

/** A test scans with `fireEvent(scanner, 'code', text)`. */
function CodeScannerView({onCode}) {
  return <View testID="code-scanner" onCode={onCode} />;
}

/** A test signs with `fireEvent(pad, 'draw', pointCount)`. */
function SignaturePadView({ref, onBegin, onChange}) {
  const pointCountRef = useRef(0);

  function setPointCount(pointCount) {
    pointCountRef.current = pointCount;
    onChange?.(pointCount);
  }

  function drawStroke(pointCount) {
    onBegin?.();
    setPointCount(pointCountRef.current + pointCount);
  }

  useImperativeHandle(ref, () => ({
    clear: () => setPointCount(0),
    read: async () => ({
      pointCount: pointCountRef.current,
      base64: PIXEL_PNG_BASE64,
    }),
  }));

  return (
    <View
      testID="signature-pad"
      onDraw={drawStroke}
      onResize={() => setPointCount(0)}
    />
  );
}

/** Every adapter, for Jest tests that render screens. */
export function createTestPlatform(options) {
  return {
    ...createHeadlessPlatform(options),
    camera: Object.assign(createPermissionState('granted'), {
      openSettings: jest.fn(),
      View: CameraView,
    }),
    codeScanner: {View: CodeScannerView},
    signaturePad: {View: SignaturePadView},
    passkeys: {isSupported: () => true, create: jest.fn(), get: jest.fn()},
    filePicker: {pickSpreadsheet: jest.fn()},
    share: {shareFile: jest.fn()},
    haptics: {notifySuccess: jest.fn()},
  };
}
