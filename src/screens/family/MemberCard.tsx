import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import type { FamilyMember } from '../../types/views';
import { cardGraph } from '../../utils/family/cardGraph';
import { lastVisitText, personFacts } from '../../utils/person';
import { later } from '../common/later';
import { DraftPill } from '../patients/DraftPill';
import { LatestValues } from './LatestValues';

const Sparkline = later('Sparkline');
const GRAPH_HEIGHT = 56;

export const MemberCard = memo(function MemberCard({ member }: { member: FamilyMember }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const { id: patientId, name, relation, readings } = member;
  const graph = cardGraph(member);
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Tappable onPress={() => navigate('Patient', { patientId })} style={styles.person}>
        <Row gap={12}>
          <Avatar name={name} />
          <Column fill gap={1}>
            <Text variant="name">{name}</Text>
            <Text variant="caption">{personFacts(member, today)}</Text>
            <Text variant="caption">{lastVisitText(member.lastVisit)}</Text>
          </Column>
        </Row>
        <Row wrap gap={6}>
          {relation ? <Pill mood="solid" label={relation} /> : null}
          {member.diagnoses.map(diagnosis => (
            <Pill key={diagnosis} label={diagnosis} />
          ))}
          {member.hasDraft && <DraftPill />}
        </Row>
        {readings.length > 0 && <LatestValues readings={readings} />}
      </Tappable>
      {graph && (
        <Tappable onPress={() => navigate('Patient', { patientId, screen: 'Graphs' })} style={styles.graph}>
          <Text variant="caption">{graph.title}</Text>
          <Column style={styles.plot}>
            <Sparkline
              readings={readings}
              kind={graph.kind}
              label={`Graph for ${relation ?? name}`}
              height={GRAPH_HEIGHT}
            />
          </Column>
        </Tappable>
      )}
      <Row wrap style={styles.actions}>
        <Button
          compact
          grow
          kind="quiet"
          icon="home-outline"
          label="Home reading"
          spoken={`Home reading for ${name}`}
          onPress={() => navigate('HomeReadingForm', { patientId })}
        />
        <Button
          compact
          grow
          kind="secondary"
          icon="create-outline"
          label="Log visit"
          spoken={`Log visit for ${name}`}
          onPress={() => navigate('VisitForm', { patientId })}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  person: { gap: 10, padding: 14, paddingBottom: 6 },
  graph: { gap: 2, paddingHorizontal: 14, paddingVertical: 4 },
  plot: { height: GRAPH_HEIGHT },
  actions: { padding: 10, paddingTop: 4 },
});
