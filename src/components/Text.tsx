import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/themed';
import { typeface } from '../theme/typeface';

interface Props extends TextProps {
  children: ReactNode;
  variant?: keyof typeof styles;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, style, ...rest }: Props): ReactElement {
  const color = usePalette()[tone ?? USUAL_TONES[variant] ?? 'text'];
  return <PaperText {...rest} style={[styles[variant], { color }, style]} />;
}

const USUAL_TONES: Partial<Record<keyof typeof styles, Tone>> = {
  quiet: 'quiet',
  caption: 'quiet',
  section: 'accentText',
};

const styles = StyleSheet.create({
  title: typeface(28, 'heavy'),
  figure: typeface(22, 'heavy'),
  heading: typeface(18, 'bold'),
  name: typeface(16, 'bold'),
  strong: typeface(15, 'medium'),
  body: typeface(15, 'regular'),
  label: typeface(14, 'medium'),
  quiet: typeface(14, 'regular'),
  caption: typeface(13, 'regular'),
  tag: typeface(13, 'medium'),
  section: { ...typeface(12, 'heavy'), letterSpacing: 1, textTransform: 'uppercase' },
});
