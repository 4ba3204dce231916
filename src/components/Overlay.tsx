import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../theme/themed';
import { TapShield } from './TapShield';
import { TopLayer } from './TopLayer';
import type { TopLayerProps } from './topLayerContract';

/** True while the lock covers the app. An overlay is drawn above everything, so it must step aside by itself. */
export const Covered = createContext(false);

interface Props extends TopLayerProps {
  place: 'center' | 'flex-end';
}

/** The scrim under dialogs and sheets. What it holds stays between the status bar and the keyboard. */
export function Overlay({ label, place, onClose, children }: Props): ReactNode {
  const style = [useStyles().scrim, { justifyContent: place, paddingTop: useSafeAreaInsets().top }];
  if (use(Covered)) return null;
  return (
    <TopLayer label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={style}>
        {children}
        <TapShield />
      </KeyboardAvoidingView>
    </TopLayer>
  );
}

const useStyles = themed(({ scrim }) => ({ scrim: { flex: 1, alignItems: 'center', backgroundColor: scrim } }));
