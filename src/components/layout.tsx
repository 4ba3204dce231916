import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the space that its neighbours leave. */
  fill?: boolean;
}

// In the browser an inline `gap` would beat a stylesheet's `rowGap` or `columnGap`.
const gaps = (gap: number): ViewStyle => ({ rowGap: gap, columnGap: gap });

export function Row({ gap = 8, fill, wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <View {...rest} style={[styles.row, wrap && styles.wrap, fill && styles.fill, gaps(gap), style]} />;
}

export function Column({ gap = 8, fill, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[fill && styles.fill, gaps(gap), style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
