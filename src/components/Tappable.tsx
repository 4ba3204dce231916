import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { themed } from '../theme/themed';

interface Props extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button of any shape that shows when it is pressed. Paper's TouchableRipple would bundle a second icon font. */
export function Tappable({ onPress, style, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable role="button" onPress={() => onPress()} style={[styles.clip, style]} {...rest}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={styles.shade} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = themed(({ text }) => ({
  clip: { overflow: 'hidden' },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: text, opacity: 0.12, pointerEvents: 'none' },
}));
