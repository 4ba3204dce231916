import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOODS, type Mood, type Tone } from '../theme/palettes';
import { usePalette } from '../theme/themed';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'accentText' }: Props & { tone?: Tone }): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

export function IconCircle({ name, size = 34, mood = 'accent' }: Props & { mood?: Mood }): ReactElement {
  const backgroundColor = usePalette()[MOODS[mood].ground];
  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon name={name} size={Math.round(size / 2)} tone={MOODS[mood].ink} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
