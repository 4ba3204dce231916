import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { EyeLabel } from '../../components/EyeLabel';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { CORRECTION_NAMES, NOTATION_NAMES, TONOMETER_NAMES } from '../../data/labels';
import type { Pad } from '../../hooks/visits/usePad';
import { EYES, type MeasurementKind, type Reading } from '../../types/records';
import { deviceCalendar, parseDay } from '../../utils/dateEntry';
import { MAX_GRID_ROWS, previousReading, rowLabel } from '../../utils/visits/grid';
import { emptyRow, type GridRow, type VisitValues } from '../../utils/visits/visitValues';
import { ReadingCell } from './ReadingCell';

interface Props {
  pad: Pad;
  /** From other visits, oldest first. */
  earlier: Reading[];
}

const METHODS = {
  VA: { label: 'Correction', names: CORRECTION_NAMES },
  IOP: { label: 'Tonometer', names: { ...TONOMETER_NAMES, other: 'Other' } },
};

/** Right and left, by acuity and IOP. A home reading has no acuity rows. */
export function ReadingGrid({ pad, earlier }: Props): ReactElement {
  const { values, setFieldValue } = useFormikContext<VisitValues>();
  const { VA, IOP } = values;

  const addChip = (label: string, kind: MeasurementKind, method: GridRow['method']): ReactElement | false => {
    const rows = values[kind];
    const add = (): void => {
      void setFieldValue(kind, [...rows, emptyRow(method)]);
      pad.moveTo({ kind, row: rows.length, eye: 'OD' });
    };
    return (
      rows.length > 0 &&
      rows.length < MAX_GRID_ROWS && <Chip icon="add" label={label} spoken={`Add ${label}`} onPress={add} />
    );
  };
  const otherCorrection = VA[0]?.method === 'corrected' ? 'unaided' : 'corrected';

  return (
    <Column gap={4}>
      {VA.length > 0 && (
        <Choice scroll label="Notation" names={NOTATION_NAMES} value={values.notation} onChange={pad.chooseNotation} />
      )}
      {(['VA', 'IOP'] as const).flatMap(kind =>
        values[kind].map((_, row) => <Line key={kind + row} kind={kind} row={row} pad={pad} earlier={earlier} />),
      )}
      <ChipGroup label="More readings">
        {addChip('Pinhole', 'VA', 'pinhole')}
        {addChip('Acuity', 'VA', otherCorrection)}
        {addChip('IOP', 'IOP', IOP[0]?.method ?? null)}
      </ChipGroup>
    </Column>
  );
}

function Line({ kind, row, pad, earlier }: Props & { kind: MeasurementKind; row: number }): ReactElement {
  const { values, setFieldValue } = useFormikContext<VisitValues>();
  const method = values[kind][row]?.method ?? null;
  const day = parseDay(values.date, deviceCalendar());
  // An old letter may not name the tonometer, so a second tap takes that choice back.
  const choose = (chosen: string): void =>
    void setFieldValue(`${kind}.${row}.method`, kind === 'IOP' && chosen === method ? null : chosen);

  return (
    <Column gap={2}>
      <Row wrap gap={0} style={styles.heading}>
        <Text variant="section">{rowLabel({ kind, row })}</Text>
        <Choice<string> {...METHODS[kind]} value={method} onChange={choose} />
      </Row>
      <Row gap={10} style={styles.cells}>
        {EYES.map(eye => {
          const cell = { kind, row, eye };
          const previous = day.ok ? previousReading(earlier, cell, method, day.value) : undefined;
          return (
            <Column key={eye} fill gap={3}>
              <EyeLabel eye={eye} />
              <ReadingCell cell={cell} method={method} notation={values.notation} previous={previous} pad={pad} />
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', columnGap: 8 },
  cells: { alignItems: 'flex-start' },
});
