import {useImperativeHandle} from 'react';
import {Linking} from 'react-native';
import {Camera, VisionCamera, usePhotoOutput} from 'react-native-vision-camera';

import {convertPathToUri} from './fileSystem';
import {useAvailableCamera} from './useAvailableCamera';

// A constant, because a new targetResolution object reconfigures the camera session.
const PHOTO_OPTIONS = {
  // The default is HEIC on iOS, which the server does not decode.
  containerFormat: 'jpeg',
  targetResolution: {width: 960, height: 1280},
  quality: 0.85,
};

const PERMISSIONS_BY_STATUS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

function CameraView({ref, facing, active, style, onReady, onError}) {
  const device = useAvailableCamera(facing);
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile(
          {flashMode: 'off'},
          {},
        );
        return {uri: convertPathToUri(filePath)};
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      style={style}
      device={device}
      isActive={active}
      outputs={[photoOutput]}
      // The accelerometer gives no orientation for a tablet that lies flat on a counter.
      orientationSource="interface"
      resizeMode="cover"
      onStarted={onReady}
      onError={onError}
    />
  );
}

export const camera = {
  getPermission: async () =>
    PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
  View: CameraView,
};
