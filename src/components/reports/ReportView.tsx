import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { COLUMN, GUTTER } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { useTextScale } from '../../theme/typeface';
import type { Report, ReportBlock, ReportTable } from '../../utils/reports/model';
import { Chart } from '../charts/Chart';
import { Thumbnail } from '../drawing/Thumbnail';
import { Text } from '../Text';
import { FactLine, Figures, ReportHead } from './ReportParts';
import { GridHead, GridRow, ProseRow, StackedRow } from './TableRows';

/** What fits across a phone at the usual text size, with room for slightly larger text. */
const COLUMNS_ACROSS = 3.6;

function tableLines({ columns, rows, selfEvident }: ReportTable, textScale: number): ReactElement[] {
  const fits = columns.length * textScale <= COLUMNS_ACROSS;
  const NarrowRow = selfEvident ? ProseRow : StackedRow;
  const TableRow = fits ? GridRow : NarrowRow;
  const lines = rows.map((cells, index) => <TableRow key={index} columns={columns} cells={cells} />);
  return fits && rows.length ? [<GridHead key="head" columns={columns} />, ...lines] : lines;
}

function contentLines(block: ReportBlock, textScale: number): ReactElement | ReactElement[] {
  switch (block.kind) {
    case 'facts':
      return block.facts.map((fact, index) => <FactLine key={index} {...fact} />);
    case 'figures':
      return <Figures figures={block.figures} />;
    case 'table':
      return tableLines(block, textScale);
    case 'chart':
      return <Chart {...block.chart} />;
    case 'drawings':
      return block.drawings.map(drawing => <Thumbnail key={drawing.id} drawing={drawing} uri={null} />);
  }
}

/** A report laid out for the screen. Each table row is its own line of one list, so only those in sight are drawn. */
export function ReportView({ report }: { report: Report }): ReactElement {
  const styles = useStyles();
  const textScale = useTextScale();
  const lines = useMemo(
    () =>
      report.blocks.flatMap(block =>
        [
          <BlockTitle key="title" title={block.title} />,
          contentLines(block, textScale),
          block.note ? <Note key="note" text={block.note} /> : [],
        ].flat(),
      ),
    [report, textScale],
  );
  return (
    <FlatList
      tabIndex={0}
      data={lines}
      keyExtractor={(_line, index) => String(index)}
      renderItem={({ item }) => item}
      initialNumToRender={70}
      windowSize={7}
      ListHeaderComponent={<ReportHead report={report} />}
      ListFooterComponent={<Note text={report.footer} />}
      ListFooterComponentStyle={styles.footer}
      style={styles.paper}
      contentContainerStyle={styles.content}
    />
  );
}

function BlockTitle({ title }: { title?: string }): ReactElement {
  return (
    <View style={useStyles()[title ? 'title' : 'gap']}>
      {title ? (
        <Text role="heading" aria-level={3} variant="section">
          {title}
        </Text>
      ) : null}
    </View>
  );
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="quiet" style={useStyles().note}>
      {text}
    </Text>
  );
}

const useStyles = themed(({ card, line }) => ({
  paper: { backgroundColor: card },
  content: { ...COLUMN, padding: GUTTER.list },
  title: { paddingTop: 20, paddingBottom: 4 },
  gap: { height: 8 },
  note: { paddingTop: 2 },
  footer: { marginTop: 20, paddingTop: 8, borderTopWidth: 1, borderTopColor: line },
}));
