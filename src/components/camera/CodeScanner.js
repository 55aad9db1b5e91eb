import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/ServicesContext';
import {Button} from '../buttons/Button';
import {CameraFrame} from './CameraFrame';

const REPEAT_INTERVAL_MS = 2000;

/** A full-screen QR and barcode scanner. Other props go to `CameraFrame`. */
export function CodeScanner({onCode, fallbackAction, ...frameProps}) {
  const {t} = useTranslation('identification');
  const {codeScanner} = usePlatform();
  const lastScanRef = useRef({text: null, timestampMs: 0});

  // The camera reports a code in every frame in which it is visible.
  function handleCode(text) {
    const lastScan = lastScanRef.current;
    const timestampMs = Date.now();
    lastScanRef.current = {text, timestampMs};
    const isRepeat =
      text === lastScan.text &&
      timestampMs - lastScan.timestampMs < REPEAT_INTERVAL_MS;
    if (!isRepeat) {
      onCode(text);
    }
  }

  return (
    <CameraFrame
      {...frameProps}
      guideShape="code"
      purpose={t('camera.scanPurpose')}
      fallbackAction={fallbackAction}
      renderCamera={cameraProps => (
        <codeScanner.View {...cameraProps} active onCode={handleCode} />
      )}>
      {fallbackAction && <Button variant="onCamera" {...fallbackAction} />}
    </CameraFrame>
  );
}
