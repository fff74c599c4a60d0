import { createContext, useContext, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import type { ModalLayerProps } from './modal-layer-props';

const IsAboveModal = createContext(false);

/** A see-through layer over the whole window, which takes all touches and Android's Back button. */
export function ModalLayer({ label, onClose, children, above }: ModalLayerProps): ReactNode {
  const reducedMotion = useReducedMotion();
  // When two of iOS's modals close together only the upper one goes, and the lower then blocks the app.
  if (useContext(IsAboveModal) && Platform.OS === 'ios') {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which the screens' root does not reach. */}
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
      <IsAboveModal value>{above}</IsAboveModal>
    </Modal>
  );
}
