import {Camera} from 'react-native-vision-camera';

import {useAvailableCamera} from './useAvailableCamera';
import {useCodeOutput} from './useCodeOutput';

/** Calls `onCode` for every frame in which a code is readable. */
function CodeScannerView({active, style, onCode, onError}) {
  const device = useAvailableCamera('back');

  function reportCodes(texts) {
    const text = texts.find(Boolean);
    if (text) {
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
