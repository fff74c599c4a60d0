import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './modal-layer-props';

/** It has no animation, since it becomes a dialog and takes the focus only once that has ended. */
export function ModalLayer({ label, onClose, children, above }: ModalLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
      {above}
    </Modal>
  );
}
