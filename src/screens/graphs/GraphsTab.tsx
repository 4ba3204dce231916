import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { PageScroll } from '../../components/Page';
import { useShownPatient } from '../../context/shownPatient';
import { useChartRecords } from '../../hooks/graphs/useChartRecords';
import { useAcuityUnit } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { changeGraphView, useGraphView } from '../../stores/graphView';
import { CARD_LIST, GUTTER } from '../../theme/scales';
import type { MeasurementKind } from '../../types/records';
import { formatRange } from '../../utils/calendar';
import { readingsWithin, type ChartRecords } from '../../utils/charts/chart';
import { rangeOf } from '../../utils/charts/ranges';
import { sittingsOf } from '../../utils/charts/readOut';
import { periodOf } from '../../utils/charts/scales';
import { ChartCard } from './ChartCard';
import { GraphControls } from './GraphControls';
import { TableHead, TableRow } from './ReadingTable';

export function GraphsTab(): ReactElement {
  return <Loaded from={useChartRecords(useShownPatient().id)}>{records => <Graphs records={records} />}</Loaded>;
}

function Graphs({ records }: { records: ChartRecords }): ReactElement {
  const view = useGraphView();
  const today = useToday();
  const unit = useAcuityUnit();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER.list;
  const range = useMemo(() => rangeOf(view.range, today), [view.range, today]);
  const readings = useMemo(() => readingsWithin(records.readings, range), [records, range]);
  const rows = useMemo(() => (view.table ? sittingsOf(readings).reverse() : []), [view.table, readings]);
  const specs = useMemo(() => {
    const kinds: MeasurementKind[] = readings.some(({ kind }) => kind === 'VA') ? ['VA', 'IOP'] : ['IOP', 'VA'];
    return kinds.map(kind => ({ kind, records, unit, today, range }));
  }, [readings, records, unit, today, range]);

  const measured = periodOf(records.readings);
  if (!measured) {
    return (
      <PageScroll>
        <EmptyState
          icon="analytics-outline"
          title="No readings yet"
          message="Add a visit with an acuity or a pressure, and it is plotted here."
        />
      </PageScroll>
    );
  }

  const withoutTable = readings.length ? (
    <Column gap={CARD_LIST.gap}>
      {specs.map(spec => (
        <ChartCard key={spec.kind} spec={spec} />
      ))}
    </Column>
  ) : (
    <EmptyState
      icon="calendar-outline"
      title="No readings in this range"
      message={`The readings run from ${formatRange(measured)}.`}
    >
      <Button kind="secondary" label="Show all" onPress={() => changeGraphView({ range: 'all' })} />
    </EmptyState>
  );
  // One list holds both views, so that the Table switch keeps the focus when it is pressed.
  return (
    <SectionList
      sections={rows.length ? [{ data: rows }] : []}
      renderItem={({ item }) => <TableRow sitting={item} last={item === rows.at(-1)} />}
      renderSectionHeader={() => <TableHead />}
      stickySectionHeadersEnabled
      ListHeaderComponent={<GraphControls shown={range ?? measured} />}
      ListEmptyComponent={withoutTable}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({ content: { ...CARD_LIST, gap: 0, paddingTop: 0 } });
