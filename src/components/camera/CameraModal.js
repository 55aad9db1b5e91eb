import {Modal} from 'react-native';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** Covers the screen with a camera, which is mounted only while `visible`. */
export function CameraModal({visible, onClose, children}) {
  if (!visible) {
    return null;
  }
  return (
    <Modal
      aria-label={children.props.title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
