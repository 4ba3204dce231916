import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../theme/scales';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}

/** Paper's checkbox row does not tell a browser's screen reader whether it is ticked. */
export function TickBox({ label, ticked, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      style={styles.row}
    >
      <Icon name={ticked ? 'checkbox' : 'square-outline'} size={26} tone={ticked ? 'accentText' : 'quiet'} />
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    borderRadius: RADIUS.field,
  },
  label: { flex: 1 },
});
