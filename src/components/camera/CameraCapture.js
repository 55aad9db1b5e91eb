import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/ServicesContext';
import {CameraFrame} from './CameraFrame';
import {ShutterButton} from './ShutterButton';

/**
 * A full-screen camera with a shutter. Other props go to `CameraFrame`.
 * `onCapture({uri})` receives a temporary file, which it must import or discard.
 */
export function CameraCapture({
  facing = 'back',
  hasFaceGuide = false,
  hasShutter = true,
  isActive = true,
  isBusy = false,
  notice,
  footer,
  onCapture,
  ...frameProps
}) {
  const {t} = useTranslation('identification');
  const {camera} = usePlatform();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [shutterState, setShutterState] = useState('idle');

  async function takePhoto() {
    setShutterState('capturing');
    try {
      const photo = await cameraRef.current.takePhoto();
      setShutterState('idle');
      onCapture(photo);
    } catch {
      setShutterState('failed');
    }
  }

  return (
    <CameraFrame
      {...frameProps}
      isActive={isActive}
      guideShape={hasFaceGuide ? 'oval' : null}
      notice={shutterState === 'failed' ? t('camera.captureFailed') : notice}
      renderCamera={cameraProps => (
        <camera.View
          {...cameraProps}
          ref={cameraRef}
          facing={facing}
          active={isActive}
          onReady={() => setIsReady(true)}
        />
      )}>
      {hasShutter && (
        <ShutterButton
          disabled={!isReady}
          isBusy={isBusy || shutterState === 'capturing'}
          onPress={takePhoto}
        />
      )}
      {footer}
    </CameraFrame>
  );
}
