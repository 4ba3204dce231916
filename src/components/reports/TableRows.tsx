import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '../../theme/themed';
import type { ReportCell, ReportColumn } from '../../utils/reports/model';
import { EyeLabel } from '../EyeLabel';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface RowProps {
  columns: ReportColumn[];
  cells: ReportCell[];
}

const spoken = (cell: ReportCell = ''): string =>
  typeof cell === 'string' ? cell : cell.map(({ text, note = '' }) => `${text} ${note}`.trim()).join(', ');

export function GridHead({ columns }: Pick<RowProps, 'columns'>): ReactElement {
  return (
    <Row aria-hidden style={useStyles().head}>
      {columns.map(({ label, eye }) => (
        <Column key={label} fill>
          {eye ? <EyeLabel eye={eye} /> : <Text variant="caption">{label}</Text>}
        </Column>
      ))}
    </Row>
  );
}

/** A row under `GridHead`. It is spoken with its headings, so that no value is heard without its eye. */
export function GridRow({ columns, cells }: RowProps): ReactElement {
  const styles = useStyles();
  const name = columns.map(({ label }, index) => `${label} ${spoken(cells[index])}`.trim()).join('; ');
  return (
    <Row accessible role="group" aria-label={name} style={[styles.row, styles.grid]}>
      {cells.map((cell, index) => (
        <Column key={index} fill>
          <Text variant="quiet" tone="text">
            <CellText cell={cell} between={'\n'} />
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** A row of a table too wide for the screen: its first cell, then the others, each after its heading. */
export function StackedRow({ columns, cells: [first = '', ...rest] }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="strong">
        <CellText cell={first} between=", " />
      </Text>
      <Row wrap style={styles.flow}>
        {columns.slice(1).map(({ label, eye }, index) =>
          rest[index]?.length ? (
            <Text key={index} variant="quiet" tone="text" style={styles.pair}>
              <Text variant="quiet" tone={eye}>{`${label}: `}</Text>
              <CellText cell={rest[index]} between=", " />
            </Text>
          ) : null,
        )}
      </Row>
    </View>
  );
}

function CellText({ cell, between }: { cell: ReportCell; between: string }): string | ReactElement[] {
  const styles = useStyles();
  if (typeof cell === 'string') return cell;
  return cell.map(({ text, note, amber }, index) => (
    <Text key={index} variant="quiet">
      {index > 0 && between}
      <Text variant="strong" tone={amber ? 'amber' : 'text'} style={amber && styles.amber}>
        {text}
      </Text>
      {note ? ` ${note}` : null}
    </Text>
  ));
}

const useStyles = themed(({ line, amberWash }) => ({
  head: { paddingVertical: 4 },
  row: { paddingVertical: 7, borderTopWidth: 1, borderTopColor: line },
  grid: { alignItems: 'flex-start' },
  flow: { columnGap: 14, rowGap: 0 },
  pair: { maxWidth: '100%' },
  amber: { backgroundColor: amberWash },
}));
