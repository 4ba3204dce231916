import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useModeWords } from '../../hooks/usePreferences';
import { useIsTight } from '../../theme/tight';
import type { RecordCounts } from '../../types/backup';
import type { RecordKind } from '../../types/records';
import { formatCount } from '../../utils/text';

const KIND_NAMES: Omit<Record<RecordKind, string>, 'patient'> = {
  visit: 'Visits',
  measurement: 'Readings',
  symptom: 'Symptoms',
  target: 'Targets',
  medication: 'Medications',
  procedure: 'Procedures',
  drawing: 'Drawings',
  annotation: 'Notes',
  savedQuery: 'Saved queries',
};

/** What this device holds beside what a backup holds. */
export function CountsCard({ here, backup }: Record<'here' | 'backup', RecordCounts>): ReactElement {
  const names = { patient: useModeWords().title, ...KIND_NAMES };
  const kinds = (Object.keys(names) as RecordKind[]).filter(kind => kind === 'patient' || here[kind] || backup[kind]);
  return (
    <Card>
      <Line heading name="" cells={['This device', 'Backup']} />
      {kinds.map(kind => (
        <Line key={kind} name={names[kind]} cells={[formatCount(here[kind]), formatCount(backup[kind])]} />
      ))}
    </Card>
  );
}

function Line({ name, cells, heading }: { name: string; cells: [string, string]; heading?: boolean }): ReactElement {
  const spoken = `${name}: ${cells[0]} on this device, ${cells[1]} in the backup`;
  return (
    <Row
      wrap
      gap={0}
      {...(heading ? { 'aria-hidden': true } : { accessible: true, role: 'group', 'aria-label': spoken })}
    >
      <Text>{name}</Text>
      <Row style={useIsTight() ? styles.below : styles.beside}>
        {cells.map((cell, index) => (
          <Text key={index} variant={heading ? 'caption' : 'strong'} style={styles.cell}>
            {cell}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  beside: { width: '60%', marginLeft: 'auto' },
  below: { width: '100%' },
  cell: { flex: 1, textAlign: 'right' },
});
