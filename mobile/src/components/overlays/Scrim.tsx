import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { themedStyles } from '../../theme';
import { KeyboardAvoidingView } from '../keyboard';

interface ScrimProps {
  label: string;
  onClose: () => void;
  place: 'center' | 'flex-end';
  children: ReactNode;
}

/** Dims the app behind a dialog or sheet. A tap outside, Escape and Android's back button all close it. */
export function Scrim({ label, onClose, place, children }: ScrimProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: place }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));
