import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palettes';
import { RADIUS, TOUCH_TARGET } from '../theme/scales';
import { usePalette } from '../theme/themed';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger' | 'dangerQuiet' | 'onBar';

const LOOKS: Record<ButtonKind, { ink: Tone; ground?: Tone }> = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accentText', ground: 'wash' },
  quiet: { ink: 'accentText' },
  danger: { ink: 'onAccent', ground: 'alertFill' },
  dangerQuiet: { ink: 'alert', ground: 'alertWash' },
  onBar: { ink: 'onAccent' },
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  disabled?: boolean;
}

interface LabelledProps extends Props {
  /** The accessible name, when the label alone would not say whose or which. */
  spoken?: string;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spoken,
  kind = 'primary',
  icon,
  busy,
  disabled,
  ...rest
}: LabelledProps): ReactElement {
  const palette = usePalette();
  const { ink, ground } = LOOKS[kind];
  return (
    <Tappable
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={rest.onPress}
      style={[
        styles.button,
        rest.compact && styles.compact,
        rest.grow && styles.grow,
        disabled && styles.disabled,
        ground && { backgroundColor: palette[ground] },
        rest.style,
      ]}
    >
      {busy ? <ActivityIndicator aria-label="Working" color={palette[ink]} /> : null}
      {icon && !busy ? <Icon name={icon} size={18} tone={ink} /> : null}
      <Text variant={rest.compact ? 'label' : 'name'} tone={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** An icon in a circle. The label is its accessible name. */
export function RoundButton({ label, kind = 'secondary', icon, ...rest }: Props & { icon: IconName }): ReactElement {
  const palette = usePalette();
  const { ink, ground } = LOOKS[kind];
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.round, rest.disabled && styles.disabled, ground && { backgroundColor: palette[ground] }]}
    >
      <Icon name={icon} size={22} tone={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 50,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
