import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTextScale } from '../../theme/typeface';
import type { AuditSummary, Tally } from '../../types/audit';
import type { ReportFigure } from '../../utils/reports/model';
import { auditCaveats, auditFigures, formatRate } from '../../utils/research/auditText';
import { counted, formatCount } from '../../utils/text';

const TILE_WIDTH = 130;

export function AuditFigures({ summary }: { summary: AuditSummary }): ReactElement {
  const figures = auditFigures(summary);
  return (
    <>
      <Row wrap gap={10} style={styles.tiles}>
        <Tile icon="medkit-outline" {...figures.count} />
        <Tile icon="bandage-outline" {...figures.rate} />
      </Row>
      <Row wrap gap={10} style={styles.tiles}>
        <Tile icon="eye-outline" {...figures.acuity} />
        <Tile icon="speedometer-outline" {...figures.pressure} />
      </Row>
      <Text variant="caption">{auditCaveats(summary).join(' ')}</Text>
      <Tallies title="Complications" tallies={summary.complications} cases={summary.count} />
      <Tallies title="Surgeon role" tallies={summary.roles} cases={summary.count} />
      <Section title="Cases" />
    </>
  );
}

function Tile({ icon, value, label, note }: ReportFigure & { icon: IconName }): ReactElement {
  const spoken = `${label}: ${[value, note].filter(Boolean).join(', ')}`;
  return (
    <Card accessible role="group" aria-label={spoken} style={[styles.tile, { flexBasis: TILE_WIDTH * useTextScale() }]}>
      <IconCircle name={icon} />
      <Column gap={0}>
        <Text variant="figure">{value}</Text>
        <Text variant="label">{label}</Text>
        {note ? <Text variant="caption">{note.replace(' · ', '\n')}</Text> : null}
      </Column>
    </Card>
  );
}

function Tallies({ title, tallies, cases }: { title: string; tallies: Tally[]; cases: number }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {tallies.map(({ name, count }) => (
          <Row
            key={name}
            wrap
            accessible
            role="group"
            aria-label={`${name}: ${counted(count, 'case')}, ${formatRate(count, cases)}`}
            style={styles.tally}
          >
            <Text style={styles.name}>{name}</Text>
            <Text variant="strong">
              {formatCount(count)}
              <Text tone="quiet"> · {formatRate(count, cases)}</Text>
            </Text>
          </Row>
        ))}
        {!tallies.length && <Text tone="quiet">None recorded</Text>}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexShrink: 1 },
  tally: { justifyContent: 'flex-end', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
