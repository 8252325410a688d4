import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

type FullScreenModalProps = ViewProps & { onClose: () => void };

/** A modal for a zoomable photo. `style` must give it a dark background. */
export function FullScreenModal({
  onClose,
  children,
  ...viewProps
}: FullScreenModalProps): ReactNode {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView {...viewProps}>
        <StatusBar style="light" />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
