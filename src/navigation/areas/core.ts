import { PatientFormScreen } from '../../screens/patients/PatientFormScreen';
import { PatientListScreen } from '../../screens/patients/PatientListScreen';
import { TimelineTab } from '../../screens/timeline/TimelineTab';
import type { Area } from './area';

export const core: Area = {
  screens: { PatientForm: PatientFormScreen },
  homeTabs: { People: PatientListScreen },
  patientTabs: { Timeline: TimelineTab },
};
