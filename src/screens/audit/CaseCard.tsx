import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { ReadingValue } from '../../components/ReadingValue';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { SURGEON_ROLE_NAMES } from '../../data/labels';
import { useAcuityUnit } from '../../hooks/usePreferences';
import type { AuditCase, CaseReadings } from '../../types/audit';
import { formatDay } from '../../utils/calendar';
import { personLabel } from '../../utils/person';
import { describePressure, isAmber } from '../../utils/pressure';
import { methodOf } from '../../utils/readings';
import { missingLinks } from '../../utils/research/auditText';
import { dotted } from '../../utils/text';
import { procedureTitle } from '../../utils/treatment/procedures';

export const CaseCard = memo(function CaseCard({ item }: { item: AuditCase }): ReactElement {
  const { navigate } = useNavigation();
  const missing = missingLinks(item);
  const { mrn } = item.patient;
  return (
    <RecordCard
      icon="medkit-outline"
      title={personLabel(item.patient)}
      eye={item.eye}
      detail={dotted(formatDay(item.date), mrn && `ID ${mrn}`)}
      onPress={() => navigate('ProcedureForm', { patientId: item.patientId, recordId: item.id })}
    >
      <Text variant="strong">{dotted(procedureTitle(item), item.role && SURGEON_ROLE_NAMES[item.role])}</Text>
      {item.preVisitId ? <LinkedReadings label="Pre-op" {...item.pre} /> : null}
      {item.postVisitId ? <LinkedReadings label="Post-op" {...item.post} /> : null}
      <Fact label="Complications" text={item.complications.join(', ')} />
      {missing ? (
        <Row>
          <Pill mood="neutral" icon="unlink-outline" label={missing} />
        </Row>
      ) : null}
    </RecordCard>
  );
});

function LinkedReadings({ label, acuity, pressure }: CaseReadings & { label: string }): ReactElement {
  const unit = useAcuityUnit();
  return (
    <Row wrap gap={6} style={styles.readings}>
      <Text tone="quiet">{label}:</Text>
      {acuity && <ReadingValue reading={acuity} unit={unit} />}
      {acuity && <Text variant="caption">{methodOf(acuity)}</Text>}
      {pressure !== null && <Pressure mmHg={pressure} />}
      {!acuity && pressure === null && <Text>Not measured</Text>}
    </Row>
  );
}

function Pressure({ mmHg }: { mmHg: number }): ReactElement {
  const text = describePressure(mmHg);
  return isAmber(mmHg) ? <Pill mood="amber" label={text} /> : <Text variant="name">{text}</Text>;
}

const styles = StyleSheet.create({ readings: { rowGap: 0 } });
