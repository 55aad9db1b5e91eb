import {useRef} from 'react';
import {Camera} from 'react-native-vision-camera';

import {useAvailableCamera} from './useAvailableCamera';
import {useCodeOutput} from './useCodeOutput';

const REPEAT_INTERVAL_MS = 2000;

function CodeScannerView({active, style, onCode, onError}) {
  const device = useAvailableCamera('back');
  const lastReport = useRef({text: null, timestamp: 0});

  // The decoders report a code in every frame for as long as it is in view.
  function reportCodes(texts) {
    const text = texts.find(Boolean);
    const timestamp = Date.now();
    const isRepeat =
      text === lastReport.current.text &&
      timestamp - lastReport.current.timestamp < REPEAT_INTERVAL_MS;
    if (text && !isRepeat) {
      lastReport.current = {text, timestamp};
      onCode(text);
    }
  }

  const codeOutput = useCodeOutput({onCodes: reportCodes, onError});

  return (
    <Camera
      style={style}
      device={device}
      isActive={active}
      outputs={[codeOutput]}
      resizeMode="cover"
      onError={onError}
    />
  );
}

export const codeScanner = {View: CodeScannerView};
