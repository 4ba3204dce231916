import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { useShownPatient } from '../../context/shownPatient';
import { usePatientRecords } from '../../hooks/usePatientRecords';
import type { Procedure } from '../../types/records';
import { placesInCourse } from '../../utils/treatment/procedures';
import { RecordList } from '../common/RecordList';
import { InjectionsCard } from './InjectionsCard';
import { ProcedureCard } from './ProcedureCard';

export function ProceduresTab(): ReactElement {
  const patientId = useShownPatient().id;
  return (
    <Loaded from={usePatientRecords('procedure', patientId)}>
      {procedures => <ProcedureList patientId={patientId} procedures={procedures} />}
    </Loaded>
  );
}

function ProcedureList({ patientId, procedures }: { patientId: string; procedures: Procedure[] }): ReactElement {
  const { navigate } = useNavigation();
  const places = placesInCourse(procedures);
  return (
    <RecordList
      items={[...procedures].reverse()}
      add={{ label: 'Add procedure', onPress: () => navigate('ProcedureForm', { patientId }) }}
      empty={{
        icon: 'medkit-outline',
        title: 'No procedures yet',
        message: 'Add surgery, laser and injections to see them on the graphs.',
      }}
      summary={places.size > 0 && <InjectionsCard patientId={patientId} procedures={procedures} />}
    >
      {procedure => <ProcedureCard procedure={procedure} placeInCourse={places.get(procedure.id)} />}
    </RecordList>
  );
}
