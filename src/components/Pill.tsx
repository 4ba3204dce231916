import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MOODS, type Mood } from '../theme/palettes';
import { RADIUS } from '../theme/scales';
import { usePalette } from '../theme/themed';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  mood?: Mood;
  icon?: IconName;
}

export function Pill({ label, mood = 'accent', icon }: Props): ReactElement {
  const { ink, ground } = MOODS[mood];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: usePalette()[ground] }]}>
      {icon ? <Icon name={icon} size={14} tone={ink} /> : null}
      <Text variant="tag" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
