import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EyeColumns } from '../../components/EyeColumns';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/layout';
import { ReadingValue } from '../../components/ReadingValue';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { VISIT_TYPE_NAMES } from '../../data/labels';
import { useAcuityUnit } from '../../hooks/usePreferences';
import type { FullVisit, Measurement } from '../../types/records';
import { asEntered } from '../../utils/acuityDisplay';
import { formatDay } from '../../utils/calendar';
import { methodOf } from '../../utils/readings';
import { dotted } from '../../utils/text';
import { visitFacts } from '../../utils/visits/visitText';

export function VisitCard({ visit }: { visit: FullVisit }): ReactElement {
  const { navigate } = useNavigation();
  const params = { patientId: visit.patientId, recordId: visit.id };
  const atHome = visit.type === 'home';
  return (
    <RecordCard
      icon={atHome ? 'home-outline' : 'eye-outline'}
      title={VISIT_TYPE_NAMES[visit.type]}
      detail={dotted(formatDay(visit.date), visit.time)}
      onPress={() => navigate(atHome ? 'HomeReadingForm' : 'VisitForm', params)}
      onReport={atHome ? undefined : () => navigate('Report', { ...params, kind: 'visit' })}
    >
      {visit.measurements.length > 0 && (
        <EyeColumns>
          {eye => <EyeReadings readings={visit.measurements.filter(reading => reading.eye === eye)} />}
        </EyeColumns>
      )}
      {visitFacts(visit).map(fact => (
        <Fact key={fact.label} {...fact} lines={6} />
      ))}
    </RecordCard>
  );
}

function EyeReadings({ readings }: { readings: Measurement[] }): ReactElement | ReactElement[] {
  const unit = useAcuityUnit();
  if (!readings.length) return <Text variant="caption">Not measured</Text>;
  return readings.map(reading => (
    <Row key={reading.id} wrap gap={6} style={styles.reading}>
      <ReadingValue reading={reading} unit={unit} />
      <Text variant="caption">{dotted(asEntered(reading, unit), methodOf(reading))}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ reading: { rowGap: 0 } });
