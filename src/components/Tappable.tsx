import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button of any shape that shows when it is pressed. */
export function Tappable({ onPress, children, ...rest }: Props): ReactElement {
  return (
    <TouchableRipple borderless role="button" onPress={() => onPress()} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
