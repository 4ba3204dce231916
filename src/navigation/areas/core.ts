import { PatientFormScreen } from '../../screens/patients/PatientFormScreen';
import { PeopleScreen } from '../../screens/patients/PeopleScreen';
import { TimelineTab } from '../../screens/timeline/TimelineTab';
import { HomeReadingScreen } from '../../screens/visits/HomeReadingScreen';
import { VisitFormScreen } from '../../screens/visits/VisitFormScreen';
import type { Area } from './area';

export const core: Area = {
  screens: { PatientForm: PatientFormScreen, VisitForm: VisitFormScreen, HomeReadingForm: HomeReadingScreen },
  homeTabs: { People: PeopleScreen },
  patientTabs: { Timeline: TimelineTab },
};
