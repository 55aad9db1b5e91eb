import {Modal} from 'react-native';
import {MODAL_ORIENTATIONS} from '../layout/modalOrientations';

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
      supportedOrientations={MODAL_ORIENTATIONS}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
