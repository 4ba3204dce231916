import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Mood } from '../theme/palettes';
import { IconCircle, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  mood?: Mood;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, mood, children }: Props): ReactElement {
  return (
    <Column style={styles.centre}>
      <IconCircle name={icon} size={96} mood={mood} />
      <Text role="heading" variant="heading" style={[styles.words, styles.apart]}>
        {title}
      </Text>
      <Text tone="quiet" style={styles.words}>
        {message}
      </Text>
      <Column style={styles.apart}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  words: { width: '100%', maxWidth: 340, textAlign: 'center' },
  apart: { maxWidth: '100%', marginTop: 8 },
});
