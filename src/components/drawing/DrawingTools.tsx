import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PEN_COLOURS, PEN_WIDTHS, TEMPLATE_INKS } from '../../theme/inks';
import { TOUCH_TARGET } from '../../theme/scales';
import { themed } from '../../theme/themed';
import type { Stroke } from '../../types/records';
import { Button, RoundButton } from '../Button';
import { Chip } from '../Chip';
import { Column, Row } from '../layout';
import { Tappable } from '../Tappable';

export interface Tool extends Omit<Stroke, 'points'> {
  erasing: boolean;
}

export const FIRST_TOOL: Tool = { color: PEN_COLOURS.Black, width: PEN_WIDTHS.Medium, erasing: false };

type Step = (() => void) | null;

interface Props extends Record<'undo' | 'redo' | 'clear', Step> {
  tool: Tool;
  onChange: (tool: Tool) => void;
}

const pressing = (step: Step): { disabled: boolean; onPress: () => void } => ({
  disabled: !step,
  onPress: () => step?.(),
});

export function DrawingTools({ tool, onChange, undo, redo, clear }: Props): ReactElement {
  const styles = useStyles();

  function penOption<Key extends 'color' | 'width'>(
    name: string,
    key: Key,
    value: Tool[Key],
    face: ReactNode,
  ): ReactElement {
    const chosen = !tool.erasing && tool[key] === value;
    return (
      <Tappable
        key={name}
        role="radio"
        aria-label={`${name} pen`}
        aria-checked={chosen}
        onPress={() => onChange({ ...tool, [key]: value, erasing: false })}
        style={[styles.option, chosen && styles.chosen]}
      >
        {face}
      </Tappable>
    );
  }

  return (
    <Column gap={2}>
      <Row wrap gap={0} style={styles.spread}>
        <Row gap={0} role="radiogroup" aria-label="Pen colour">
          {Object.entries(PEN_COLOURS).map(([name, color]) =>
            penOption(name, 'color', color, <View style={[styles.colour, { backgroundColor: color }]} />),
          )}
        </Row>
        <Row gap={0} role="radiogroup" aria-label="Pen width">
          {Object.entries(PEN_WIDTHS).map(([name, width]) =>
            penOption(name, 'width', width, <View style={[styles.width, { height: Math.round(width / 2.7) }]} />),
          )}
        </Row>
      </Row>
      <Row wrap gap={0} style={styles.spread}>
        <Chip
          role="checkbox"
          label="Eraser"
          chosen={tool.erasing}
          onPress={() => onChange({ ...tool, erasing: !tool.erasing })}
        />
        <Row gap={6}>
          <RoundButton icon="arrow-undo" label="Undo" {...pressing(undo)} />
          <RoundButton icon="arrow-redo" label="Redo" {...pressing(redo)} />
        </Row>
        <Button compact kind="quiet" label="Clear" {...pressing(clear)} />
      </Row>
    </Column>
  );
}

const useStyles = themed(({ accentText, wash, text }) => ({
  spread: { justifyContent: 'space-between' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    aspectRatio: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
  chosen: { borderWidth: 2, borderColor: accentText, backgroundColor: wash },
  colour: { width: 28, height: 28, borderRadius: 14, borderWidth: 2, borderColor: TEMPLATE_INKS.paper },
  width: { width: 22, borderRadius: 5, backgroundColor: text },
}));
