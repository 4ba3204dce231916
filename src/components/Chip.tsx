import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../theme/scales';
import { themed } from '../theme/themed';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** The accessible name, when the label alone would not say whose or which. */
  spoken?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  chosen?: boolean;
  icon?: IconName;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ label, spoken, onPress, role = 'button', chosen = false, icon, onLayout }: Props): ReactElement {
  const styles = useStyles();
  const resting = role === 'button' ? 'accentText' : 'quiet';
  const tone = chosen ? 'onAccent' : resting;
  return (
    <Pressable
      role={role}
      aria-label={spoken ?? label}
      aria-checked={role === 'radio' || role === 'checkbox' ? chosen : undefined}
      aria-selected={role === 'tab' ? chosen : undefined}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface GroupProps {
  label: string;
  role?: 'group' | 'radiogroup' | 'tablist';
  /** One line that scrolls sideways, for filters. Otherwise the chips wrap. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', scroll, children }: GroupProps): ReactElement {
  const styles = useStyles();
  const chips = (
    <View role={role} aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themed(({ card, line, accent }) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', paddingVertical: 3, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: line,
    backgroundColor: card,
  },
  chosen: { borderColor: accent, backgroundColor: accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
  line: { flexGrow: 0, flexShrink: 0 },
}));
