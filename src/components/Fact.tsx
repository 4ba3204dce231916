import type { ReactNode } from 'react';
import { Text } from './Text';

/** "Plan: continue drops". Nothing when there is nothing to say. */
export function Fact({ label, text, lines }: { label: string; text: string | null; lines?: number }): ReactNode {
  if (!text) return null;
  return (
    <Text numberOfLines={lines}>
      <Text tone="quiet">{label}: </Text>
      {text}
    </Text>
  );
}
