import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../theme/scales';
import { themed } from '../theme/themed';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const ABOVE_BOTTOM_BARS = 84;

/** A short confirmation. Taps pass through it, so it never holds up the next entry. */
export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row role="status" style={[styles.toast, { bottom: useSafeAreaInsets().bottom + ABOVE_BOTTOM_BARS }]}>
      <Icon name="checkmark-circle" size={18} tone="page" />
      <Text variant="label" tone="page" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = themed(({ text }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.sheet,
    backgroundColor: text,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
