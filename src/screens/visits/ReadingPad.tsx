import { useFormikContext } from 'formik';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { Button, RoundButton } from '../../components/Button';
import { Row } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { PAD_ACUITIES, PAD_PRESSURES } from '../../data/chartLines';
import type { Pad } from '../../hooks/visits/usePad';
import { COLUMN, RADIUS, TOUCH_TARGET } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { LOW_VISION_GRADES } from '../../types/records';
import { cellLabel } from '../../utils/visits/grid';
import type { VisitValues } from '../../utils/visits/visitValues';

/** Docked under the form: chart lines or common pressures for the active cell. */
export function ReadingPad({ pad }: { pad: Pad }): ReactNode {
  const styles = useStyles();
  const { values } = useFormikContext<VisitValues>();
  const { cell, typing } = pad;
  const label = cell && cellLabel(cell);
  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  if (!cell) return null;

  const filled = !!values[cell.kind][cell.row]?.[cell.eye];
  const keys = cell.kind === 'VA' ? [...PAD_ACUITIES[values.notation], ...LOW_VISION_GRADES] : PAD_PRESSURES;
  return (
    <View role="group" aria-label="Pad" style={[styles.dock, styles[cell.eye]]}>
      <ScrollView keyboardShouldPersistTaps="always" bounces={false} contentContainerStyle={COLUMN}>
        <Row wrap gap={0} style={styles.bar}>
          <Text aria-live="polite" variant="name" tone={cell.eye} style={styles.label}>
            {label}
          </Text>
          {filled && <RoundButton kind="quiet" icon="backspace-outline" label="Clear" onPress={pad.clear} />}
          <Button compact kind="quiet" label={typing ? 'Pad' : 'Type'} onPress={() => pad.setTyping(!typing)} />
          <Button compact kind="quiet" label={filled ? 'Next' : 'Skip'} onPress={pad.skip} />
          <RoundButton kind="quiet" icon="chevron-down" label="Hide the pad" onPress={pad.hide} />
        </Row>
        {!typing && (
          <Row wrap gap={4} style={styles.keys}>
            {keys.map(key => (
              <Tappable key={key} onPress={() => pad.press(key)} style={styles.key}>
                <Text variant={key.length > 5 ? 'tag' : 'strong'}>{key}</Text>
              </Tappable>
            ))}
          </Row>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themed(({ card, page, line, OD, OS }) => ({
  dock: { maxHeight: '44%', borderTopWidth: 2, backgroundColor: card },
  OD: { borderTopColor: OD },
  OS: { borderTopColor: OS },
  bar: { justifyContent: 'flex-end', paddingLeft: 12 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  keys: { paddingHorizontal: 8, paddingBottom: 8 },
  key: {
    flexGrow: 1,
    minWidth: '15%',
    paddingHorizontal: 2,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: line,
    backgroundColor: page,
  },
}));
