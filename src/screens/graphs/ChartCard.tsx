import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, RoundButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Measured } from '../../components/charts/Measured';
import { Offstage } from '../../components/charts/Offstage';
import { TouchChart } from '../../components/charts/TouchChart';
import { Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useShownPatient } from '../../context/shownPatient';
import { useSaveToPhotos } from '../../hooks/graphs/useSaveToPhotos';
import { CHART_TITLES, chartReadings, USUAL_PLOT_HEIGHT, type ChartSpec } from '../../utils/charts/chart';
import { pickSitting } from '../../utils/charts/readOut';
import { ReadOut } from './ReadOut';
import { AddTarget, CurrentTargets } from './Targets';

export function ChartCard({ spec }: { spec: ChartSpec }): ReactElement {
  const { kind, records } = spec;
  const { relation } = useShownPatient();
  const { save, staged } = useSaveToPhotos(spec, relation);
  const [pickedId, pick] = useState<string | null>(null);
  const readings = useMemo(() => chartReadings(spec), [spec]);
  const { sitting, earlier, later } = pickSitting(readings, pickedId);
  const stepTo = (id?: string) => ({ disabled: !id, onPress: () => pick(id ?? null) });

  return (
    <Card role="group" aria-label={CHART_TITLES[kind]}>
      <Row wrap gap={0}>
        <Row wrap gap={6} style={styles.title}>
          <Text role="heading" aria-level={3} variant="name" style={styles.words}>
            {CHART_TITLES[kind]}
          </Text>
          {relation ? <Pill label={relation} /> : null}
        </Row>
        {sitting && (
          <Row gap={0} style={styles.steps}>
            <RoundButton kind="quiet" icon="chevron-back" label="Earlier reading" {...stepTo(earlier)} />
            <RoundButton kind="quiet" icon="chevron-forward" label="Later reading" {...stepTo(later)} />
          </Row>
        )}
      </Row>
      {sitting ? (
        <>
          <ReadOut sitting={sitting} />
          <Measured minHeight={USUAL_PLOT_HEIGHT}>
            {width => <TouchChart spec={spec} width={width} visitId={sitting.id} onPick={pick} />}
          </Measured>
        </>
      ) : (
        <Text tone="quiet">
          {records.readings.some(reading => reading.kind === kind) ? 'No readings in this range' : 'No readings yet'}
        </Text>
      )}
      {kind === 'IOP' && <CurrentTargets targets={records.targets} />}
      {(sitting || kind === 'IOP') && (
        <Row wrap style={styles.actions}>
          {sitting && (
            <Button
              compact
              grow
              kind="secondary"
              icon="image-outline"
              label="Save to Photos"
              busy={!!staged}
              onPress={save}
            />
          )}
          {kind === 'IOP' && <AddTarget />}
        </Row>
      )}
      {staged && <Offstage {...staged} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  words: { flexShrink: 1 },
  // The buttons reach into the card's padding, so that the chart starts high enough to show without scrolling.
  steps: { marginVertical: -8, marginRight: -10, marginLeft: 'auto' },
  actions: { marginTop: 4 },
});
