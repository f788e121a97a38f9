import { Modal, type ModalProps } from 'react-native';

/** Reaches under the system's bars, and turns with the device: iOS would hold a modal upright. */
export function FullModal(props: ModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
