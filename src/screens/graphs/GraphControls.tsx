import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { changeGraphView, useGraphView } from '../../stores/graphView';
import type { DayRange } from '../../types/records';
import { formatRange } from '../../utils/calendar';
import { RANGE_PRESETS, type RangePreset } from '../../utils/charts/ranges';
import { RangeSheet } from './RangeSheet';

const PRESETS = Object.keys(RANGE_PRESETS) as RangePreset[];

/** The range chips and the Table switch. A custom range starts from the days that are `shown`. */
export function GraphControls({ shown }: { shown: DayRange }): ReactElement {
  const { range, table } = useGraphView();
  const [choosing, setChoosing] = useState(false);
  const custom = typeof range !== 'string';
  return (
    <Column gap={0} style={styles.controls}>
      <Row gap={6}>
        <Column fill>
          <ChipGroup scroll role="radiogroup" label="Date range">
            {PRESETS.map(preset => (
              <Chip
                key={preset}
                role="radio"
                label={RANGE_PRESETS[preset].label}
                spoken={RANGE_PRESETS[preset].spoken}
                chosen={preset === range}
                onPress={() => changeGraphView({ range: preset })}
              />
            ))}
            <Chip role="radio" label="Custom" chosen={custom} onPress={() => setChoosing(true)} />
          </ChipGroup>
        </Column>
        <Chip role="checkbox" label="Table" chosen={table} onPress={() => changeGraphView({ table: !table })} />
      </Row>
      {custom && <Text variant="caption">{formatRange(range)}</Text>}
      {choosing && <RangeSheet initial={shown} onClose={() => setChoosing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: 4 } });
