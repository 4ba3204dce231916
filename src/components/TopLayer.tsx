import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { TopLayerProps } from './topLayerContract';

/** Draws above every screen, and takes Android's back button and the Escape key. */
export function TopLayer({ label, onClose, children }: TopLayerProps): ReactElement {
  return (
    <Modal aria-label={label} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
