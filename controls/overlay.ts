import type { ModalProps } from 'react-native';

/**
 * Sheets and dialogs stand in a Modal, which takes the focus and gives it back,
 * hides the screen behind from screen readers, and answers Android's back button.
 */
export function overlayProps(title: string, onClose: () => void): ModalProps {
  return {
    'aria-label': title,
    transparent: true,
    visible: true,
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
    onRequestClose: onClose,
  };
}
