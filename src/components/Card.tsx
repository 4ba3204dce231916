import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../theme/scales';
import { themed } from '../theme/themed';
import { Tappable } from './Tappable';

interface Props extends AccessibilityProps {
  /** Makes the whole card one button, which may then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, ...rest }: Props): ReactElement {
  const look = [useStyles().card, style];
  return onPress ? <Tappable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

const useStyles = themed(({ card, line }) => ({
  card: { padding: 14, gap: 8, borderRadius: RADIUS.card, borderWidth: 1, borderColor: line, backgroundColor: card },
}));
