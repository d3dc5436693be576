import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Shows its children above every screen. On iOS a Modal is a view controller, and UIKit cannot
 * dismiss it and a modal screen at once, so iOS gets a plain view on the window.
 */
const Overlay = ({ onHardwareBack, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onHardwareBack}>
      {children}
    </Modal>
  );

export default Overlay;
