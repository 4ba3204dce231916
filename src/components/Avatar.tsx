import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '../theme/themed';
import { initialsOf } from '../utils/text';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="name" tone="onAccent" allowFontScaling={false} style={styles.initials}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themed(({ accent }) => ({
  circle: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: accent,
  },
  initials: { fontSize: 17 },
}));
