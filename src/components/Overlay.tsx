import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { themed } from '../theme/themed';

/** True while the lock covers the app. A modal is drawn above everything, so it must step aside by itself. */
export const Covered = createContext(false);

interface Props {
  label: string;
  place: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The scrim under dialogs and sheets. iOS shows one at a time, so a sheet gives its messages inline. */
export function Overlay({ label, place, onClose, children }: Props): ReactElement {
  return (
    <Modal
      aria-label={label}
      visible={!use(Covered)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[useStyles().scrim, { justifyContent: place }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed(({ scrim }) => ({ scrim: { flex: 1, alignItems: 'center', backgroundColor: scrim } }));
