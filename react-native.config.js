module.exports = {
  dependencies: {
    // iOS scans codes with AVFoundation. This package would add ML Kit, which
    // reports usage to Google and does not build for the arm64 Simulator.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
