import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EyeLabel } from '../../components/EyeLabel';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/layout';
import { ReadingValue } from '../../components/ReadingValue';
import { Text } from '../../components/Text';
import { useAcuityUnit } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import type { MatchedReadings, QueryMatch } from '../../types/query';
import { personFacts } from '../../utils/person';
import { methodOf } from '../../utils/readings';
import { describeEvidence, describeTiming } from '../../utils/research/queryText';
import { dotted } from '../../utils/text';

export const MatchCard = memo(function MatchCard({ match }: { match: QueryMatch }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  return (
    <Card onPress={() => navigate('Patient', { patientId: match.id })}>
      <Row gap={12}>
        <Avatar name={match.name} />
        <Column fill gap={1}>
          <Text variant="name">{match.name}</Text>
          <Text variant="caption">{dotted(match.relation, personFacts(match, today))}</Text>
        </Column>
      </Row>
      <Divider bold />
      {match.evidence.map((evidence, index) => (
        <Column key={index} gap={2}>
          <Fact {...describeEvidence(evidence, match, today)} />
          {evidence.kind === 'readings' && <Readings {...evidence} />}
        </Column>
      ))}
    </Card>
  );
});

function Readings({ visit, readings, procedures }: MatchedReadings): ReactElement {
  const unit = useAcuityUnit();
  return (
    <>
      <Row wrap style={styles.readings}>
        {readings.map((reading, index) => (
          <Fragment key={reading.id}>
            {index === 0 && <EyeLabel eye={reading.eye} />}
            <ReadingValue reading={reading} unit={unit} />
            <Text variant="caption">{methodOf(reading)}</Text>
          </Fragment>
        ))}
      </Row>
      {procedures.map((procedure, index) => (
        <Text key={index}>{describeTiming(visit, procedure)}</Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ readings: { rowGap: 0 } });
