import { use, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { Field } from '../../components/form/Field';
import { Reveal } from '../../components/form/FormScroll';
import { Input } from '../../components/form/Input';
import { useFormField } from '../../components/form/useFormField';
import { Text } from '../../components/Text';
import { NOTATION_NAMES } from '../../data/labels';
import { useAcuityUnit } from '../../hooks/usePreferences';
import type { Pad } from '../../hooks/visits/usePad';
import { usePalette } from '../../theme/themed';
import { typeface } from '../../theme/typeface';
import type { Notation, Reading } from '../../types/records';
import { isAmber, parsePressure } from '../../utils/pressure';
import { describePrevious, describeUnderstood } from '../../utils/visits/cellText';
import { cellLabel, cellName, type Cell } from '../../utils/visits/grid';
import type { GridRow } from '../../utils/visits/visitValues';

interface Props {
  cell: Cell;
  method: GridRow['method'];
  notation: Notation;
  previous: Reading | undefined;
  pad: Pad;
}

export function ReadingCell({ cell, method, notation, previous, pad }: Props): ReactElement {
  const palette = usePalette();
  const unit = useAcuityUnit();
  const reveal = use(Reveal);
  const view = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const { value, error, setValue, touch } = useFormField<string>(cellName(cell));
  const { typing } = pad;
  const active = !!pad.cell && cellName(pad.cell) === cellName(cell);
  useEffect(() => {
    if (active) reveal(view.current);
    if (active && typing) input.current?.focus();
  }, [active, typing, reveal]);

  const isAcuity = cell.kind === 'VA';
  const pressure = parsePressure(value);
  const amber = !isAcuity && pressure.ok && isAmber(pressure.value);
  return (
    <View ref={view} collapsable={false} style={styles.cell}>
      <Field error={error} hint={describeUnderstood(cell.kind, value, notation, unit)}>
        <Input
          // Android runs focus() before it applies showSoftInputOnFocus, so only a new field raises the keyboard.
          key={String(typing)}
          autoFocus={active && typing}
          ref={input}
          aria-label={cellLabel(cell)}
          placeholder={isAcuity ? NOTATION_NAMES[notation] : 'mmHg'}
          value={value}
          active={active}
          invalid={!!error}
          ground={amber ? 'amberWash' : 'field'}
          style={[styles.input, !!value && styles.value, amber && { color: palette.amber }]}
          keyboardType={isAcuity ? 'numbers-and-punctuation' : 'decimal-pad'}
          showSoftInputOnFocus={typing}
          submitBehavior="submit"
          onSubmitEditing={pad.skip}
          onChangeText={text => {
            pad.noteTyped(cell);
            setValue(text);
          }}
          onFocus={() => {
            pad.moveTo(cell);
            if (!typing && Keyboard.isVisible()) Keyboard.dismiss();
          }}
          onBlur={touch}
        />
      </Field>
      {previous && <Text variant="caption">{describePrevious(previous, method, unit)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 3 },
  input: { paddingHorizontal: 4, textAlign: 'center' },
  value: { ...typeface(18, 'bold'), lineHeight: undefined },
});
