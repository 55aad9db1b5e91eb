import {useObjectOutput} from 'react-native-vision-camera';

const CODE_TYPES = [
  'qr',
  'code-128',
  'code-39',
  'code-93',
  'codabar',
  'ean-8',
  'ean-13',
  'interleaved-2-of-5',
  'data-matrix',
  'pdf-417',
];

/** Decodes with AVFoundation, so the iOS app needs no ML Kit (see react-native.config.js). */
export function useCodeOutput({onCodes}) {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: codes => onCodes(codes.map(code => code.value)),
  });
}
