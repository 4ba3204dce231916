import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { SURGEON_ROLE_NAMES } from '../../data/labels';
import { useLinkedVisits } from '../../hooks/treatment/useLinkedVisits';
import { useAcuityUnit } from '../../hooks/usePreferences';
import type { Procedure } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { dotted } from '../../utils/text';
import { describeProcedure, isInjection, procedureTitle } from '../../utils/treatment/procedures';
import { describeDistance, describeEyeAt } from '../../utils/treatment/visitChoice';

interface Props {
  procedure: Procedure;
  /** Given where the eye's course is summed up above, with its own "Same again". */
  placeInCourse?: string;
}

export function ProcedureCard({ procedure, placeInCourse }: Props): ReactElement {
  const { id, patientId, role } = procedure;
  const { navigate } = useNavigation();
  const injection = isInjection(procedure);
  return (
    <RecordCard
      icon={injection ? 'eyedrop-outline' : 'medkit-outline'}
      title={procedureTitle(procedure)}
      eye={procedure.eye}
      detail={dotted(formatDay(procedure.date), role && SURGEON_ROLE_NAMES[role])}
      onPress={() => navigate('ProcedureForm', { patientId, recordId: id })}
      onReport={() => navigate('Report', { patientId, kind: 'procedure', recordId: id })}
      actions={
        injection &&
        !placeInCourse && (
          <Button
            compact
            kind="quiet"
            icon="repeat"
            label="Same again"
            spoken={`Same again: ${describeProcedure(procedure)}`}
            onPress={() => navigate('ProcedureForm', { patientId, repeatOf: id })}
          />
        )
      }
    >
      {placeInCourse ? <Text variant="quiet">{placeInCourse}</Text> : null}
      {(procedure.preVisitId ?? procedure.postVisitId) && <LinkedValues procedure={procedure} />}
      <Fact label="Anaesthesia" text={procedure.anaesthesia} />
      <Fact label="Complications" text={procedure.complications.join(', ')} />
      <Fact label="Outcome" text={procedure.outcome} lines={4} />
    </RecordCard>
  );
}

function LinkedValues({ procedure }: Props): ReactElement {
  const { data: visits } = useLinkedVisits(procedure);
  const unit = useAcuityUnit();
  function valuesAt(visitId: string | null): string | null {
    const visit = visits?.find(({ id }) => id === visitId);
    if (!visit) return null;
    return `${describeEyeAt(visit, procedure.eye, unit)} (${describeDistance(visit, procedure.date).toLowerCase()})`;
  }
  return (
    <>
      <Fact label="Pre-op" text={valuesAt(procedure.preVisitId)} />
      <Fact label="Post-op" text={valuesAt(procedure.postVisitId)} />
    </>
  );
}
