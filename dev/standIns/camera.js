import {
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  createPermissionMethods,
  getControls,
  setControls,
  subscribeToControls,
} from './controls';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

// A portrait is sized and faded so that its face sits in the oval guide.
const PICTURE_STYLE = {
  position: 'absolute',
  top: 'max(40%, 220px)',
  left: '50%',
  height: 'max(62%, 340px)',
  transform: 'translate(-50%, -46%)',
  maskImage: [
    'linear-gradient(transparent, #000 12%, #000 82%, transparent)',
    'linear-gradient(90deg, transparent, #000 12%, #000 88%, transparent)',
  ].join(),
  maskComposite: 'intersect',
};

const VIEW_STYLE = {overflow: 'hidden'};

// The scanner shows a printed code on a grey counter.
const COUNTER_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: '#2b333b',
};
const PRINTED_CODE_STYLE = {
  overflow: 'hidden',
  borderRadius: 8,
  transform: 'translateY(-40px) rotate(-4deg)',
};

function captureFrame(element) {
  const canvas = document.createElement('canvas');
  canvas.width = element.videoWidth ?? element.naturalWidth;
  canvas.height = element.videoHeight ?? element.naturalHeight;
  canvas.getContext('2d').drawImage(element, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.9);
}

function Webcam({ref, onReady, onError}) {
  const onErrorRef = useRef(onError);

  useEffect(() => {
    const video = ref.current;
    const streamPromise = navigator.mediaDevices.getUserMedia({video: true});
    streamPromise.then(stream => {
      video.srcObject = stream;
    }, onErrorRef.current);
    return () => {
      streamPromise.then(stream => stream.getTracks()[0].stop());
    };
  }, [ref]);

  return <video ref={ref} autoPlay style={VIDEO_STYLE} onPlaying={onReady} />;
}

function CameraView({ref, style, onReady, onError}) {
  const mediaRef = useRef(null);
  const picture = useSyncExternalStore(
    subscribeToControls,
    () => getControls().picture,
  );

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      await mediaRef.current.decode?.();
      return {uri: captureFrame(mediaRef.current)};
    },
  }));

  return (
    <View style={[style, VIEW_STYLE]}>
      {picture === 'webcam' ? (
        <Webcam ref={mediaRef} onReady={onReady} onError={onError} />
      ) : (
        <img
          ref={mediaRef}
          src={picture}
          alt=""
          style={PICTURE_STYLE}
          onLoad={onReady}
          onError={onError}
        />
      )}
    </View>
  );
}

/** Reports the code that was entered in the control panel, once. */
function CodeScannerView({active, style, onCode}) {
  const scannedCode = useSyncExternalStore(
    subscribeToControls,
    () => getControls().scannedCode,
  );

  useEffect(() => {
    if (active && scannedCode) {
      setControls({scannedCode: null});
      onCode(scannedCode);
    }
  }, [active, scannedCode, onCode]);

  return (
    <View aria-hidden style={[style, COUNTER_STYLE]}>
      <View style={PRINTED_CODE_STYLE}>
        <QRCode value="kitpoint:point:NG-01" size={180} quietZone={16} />
      </View>
    </View>
  );
}

export const camera = {
  ...createPermissionMethods('cameraPermission'),
  openSettings: async () => setControls({cameraPermission: 'granted'}),
  View: CameraView,
};

export const codeScanner = {View: CodeScannerView};
