import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { RADIUS, TOUCH_TARGET } from '../../theme/scales';
import { themed, usePalette } from '../../theme/themed';
import { typeface } from '../../theme/typeface';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** Outlines the box as if it had the focus. */
  active?: boolean;
  ground?: Tone;
  before?: ReactNode;
  after?: ReactNode;
}

/** The grey box of a text field. Autocorrect is off for single lines, where it would rewrite names and drugs. */
export function Input({ invalid, active, ground = 'field', before, after, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const outline = [(focused || active) && styles.focused, invalid && styles.invalid];
  return (
    <View style={[styles.box, outline, { backgroundColor: palette[ground] }]}>
      {before ? <View style={styles.before}>{before}</View> : null}
      <TextInput
        autoComplete="off"
        autoCorrect={rest.multiline ?? false}
        // A box that grows with its text must leave scrolling to the form, or iOS lets the caret sink out of sight.
        scrollEnabled={!rest.multiline}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.accentText}
        aria-invalid={invalid}
        {...rest}
        onFocus={event => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {after}
    </View>
  );
}

const useStyles = themed(({ line, accentText, alert, text }) => ({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field, borderWidth: 1, borderColor: line },
  focused: { borderColor: accentText, outlineColor: accentText, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: alert, outlineColor: alert },
  before: { paddingLeft: 12 },
  input: {
    ...typeface(16, 'regular'),
    // A line height pushes single-line text off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    color: text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
}));
