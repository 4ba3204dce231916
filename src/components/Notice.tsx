import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MOODS } from '../theme/palettes';
import { RADIUS } from '../theme/scales';
import { usePalette } from '../theme/themed';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const ICONS = { accent: 'information-circle', amber: 'warning', alert: 'alert-circle' } as const;

interface Props {
  message: string;
  mood?: keyof typeof ICONS;
  icon?: IconName;
  /** A compact button. */
  action?: ReactNode;
}

export function Notice({ message, mood = 'accent', icon, action }: Props): ReactElement {
  const { ink, ground } = MOODS[mood];
  return (
    <Row wrap gap={0} style={[styles.notice, { backgroundColor: usePalette()[ground] }]}>
      <Row role={mood === 'alert' ? 'alert' : undefined} aria-live="polite" style={styles.words}>
        <Icon name={icon ?? ICONS[mood]} size={18} tone={ink} />
        <Text variant="quiet" tone={ink} style={styles.message}>
          {message}
        </Text>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', borderRadius: RADIUS.field },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingHorizontal: 12, paddingVertical: 10 },
  message: { flex: 1 },
});
