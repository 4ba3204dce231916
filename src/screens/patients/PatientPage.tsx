import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ShownPatient } from '../../context/shownPatient';
import { useSwitchableFamily } from '../../hooks/useFamily';
import { useDeletePatient, usePatient } from '../../hooks/usePatients';
import { useModeWords } from '../../hooks/usePreferences';
import type { Patient } from '../../types/records';
import { capitalise } from '../../utils/text';
import { PushedScreen } from '../common/frames';
import { MemberSwitcher } from '../family/MemberSwitcher';
import { PatientHead } from './PatientHead';

interface Props {
  patientId: string;
  onSwitch: (patientId: string) => void;
  /** The tabs. */
  children: ReactNode;
}

export function PatientPage({ patientId, onSwitch, children }: Props): ReactElement {
  const navigation = useNavigation();
  // Read first, so that the switcher is there when the page appears.
  const { data: family = [] } = useSwitchableFamily();
  const shown = usePatient(patientId);
  const deleted = useIsFocused() && shown.data === null;
  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [deleted, navigation]);

  return (
    <PushedScreen title={capitalise(useModeWords().one)} actions={shown.data && <Actions patient={shown.data} />}>
      <Loaded from={shown}>
        {patient =>
          patient && (
            <ShownPatient value={patient}>
              <MemberSwitcher family={family} onSwitch={onSwitch} />
              <PatientHead />
              {children}
            </ShownPatient>
          )
        }
      </Loaded>
    </PushedScreen>
  );
}

function Actions({ patient }: { patient: Patient }): ReactElement {
  const { navigate } = useNavigation();
  const deletePatient = useDeletePatient();
  const patientId = patient.id;
  return (
    <>
      <Button compact kind="onBar" label="Summary" onPress={() => navigate('Report', { patientId, kind: 'summary' })} />
      <RoundButton kind="onBar" icon="pencil" label="Edit" onPress={() => navigate('PatientForm', { patientId })} />
      <RoundButton kind="onBar" icon="trash-outline" label="Delete" onPress={() => deletePatient(patient)} />
    </>
  );
}
