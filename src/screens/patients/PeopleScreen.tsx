import type { ReactElement } from 'react';
import { useIsPersonal } from '../../hooks/usePreferences';
import { FamilyHomeScreen } from '../family/FamilyHomeScreen';
import { PatientListScreen } from './PatientListScreen';

/** The home screen of the current mode. */
export function PeopleScreen(): ReactElement {
  return useIsPersonal() ? <FamilyHomeScreen /> : <PatientListScreen />;
}
