import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  gap?: number;
  children?: ReactNode;
}

export function Section({ title, gap, children }: Props): ReactElement {
  return (
    <Column gap={gap} style={styles.section}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 6 } });
