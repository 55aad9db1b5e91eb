import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

const CODE_FORMATS = [
  'qr-code',
  'code-128',
  'code-39',
  'code-93',
  'codabar',
  'ean-8',
  'ean-13',
  'itf',
  'data-matrix',
  'pdf-417',
];

/** Decodes on the device with ML Kit's bundled model. */
export function useCodeOutput({onCodes, onError}) {
  return useBarcodeScannerOutput({
    barcodeFormats: CODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onCodes(barcodes.map(barcode => barcode.rawValue)),
    onError,
  });
}
