import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '../../theme/themed';
import type { ReportCell, ReportColumn } from '../../utils/reports/model';
import { dotted } from '../../utils/text';
import { EyeLabel } from '../EyeLabel';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface RowProps {
  columns: ReportColumn[];
  cells: ReportCell[];
}

const inWords = (cell: ReportCell = ''): string =>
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
  const name = columns.map(({ label }, index) => `${label} ${inWords(cells[index])}`.trim()).join('; ');
  return (
    <Row accessible role="group" aria-label={name} style={[styles.row, styles.grid]}>
      {cells.map((cell, index) => (
        <Column key={index} fill gap={2}>
          <Cell cell={cell} />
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
      <Cell strong cell={first} />
      <View style={[styles.phrase, styles.pairs]}>
        {columns.slice(1).map(({ label, eye }, index) =>
          rest[index]?.length ? (
            <View key={index} style={styles.phrase}>
              <Text variant="quiet" tone={eye}>{`${label}:`}</Text>
              <Cell cell={rest[index]} />
            </View>
          ) : null,
        )}
      </View>
    </View>
  );
}

/** The same without the headings: "Timolol", then "Both eyes · 1 drop", then the last cell on a quiet line. */
export function ProseRow({ cells: [first = '', ...rest] }: RowProps): ReactElement {
  return (
    <View accessible style={useStyles().row}>
      <Cell strong cell={first} />
      <Text>{dotted(...rest.slice(0, -1).map(inWords))}</Text>
      <Text variant="quiet">{inWords(rest.at(-1))}</Text>
    </View>
  );
}

/** A remark wraps as a whole, so that the day of a date is never left beside a pressure. */
function Cell({ cell, strong }: { cell: ReportCell; strong?: boolean }): ReactElement | ReactElement[] {
  const styles = useStyles();
  if (typeof cell === 'string') {
    return (
      <Text variant={strong ? 'strong' : 'quiet'} tone="text" style={styles.words}>
        {cell}
      </Text>
    );
  }
  return cell.map(({ text, note, amber }, index) => (
    <View key={index} style={styles.phrase}>
      <Text variant="strong" tone={amber ? 'amber' : 'text'} style={[styles.words, amber && styles.amber]}>
        {text}
      </Text>
      {note ? (
        <Text variant="quiet" style={styles.words}>
          {note}
        </Text>
      ) : null}
    </View>
  ));
}

const useStyles = themed(({ line, amberWash }) => ({
  head: { paddingVertical: 4 },
  row: { paddingVertical: 7, borderTopWidth: 1, borderTopColor: line },
  grid: { alignItems: 'flex-start' },
  pairs: { columnGap: 14 },
  phrase: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4, maxWidth: '100%' },
  words: { maxWidth: '100%' },
  amber: { backgroundColor: amberWash },
}));
