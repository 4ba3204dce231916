import { MedicationFormScreen } from '../../screens/medications/MedicationFormScreen';
import { MedicationsTab } from '../../screens/medications/MedicationsTab';
import { NoteFormScreen } from '../../screens/notes/NoteFormScreen';
import { NotesTab } from '../../screens/notes/NotesTab';
import { ProcedureFormScreen } from '../../screens/procedures/ProcedureFormScreen';
import { ProceduresTab } from '../../screens/procedures/ProceduresTab';
import type { Area } from './area';

export const treatment: Area = {
  screens: { MedicationForm: MedicationFormScreen, ProcedureForm: ProcedureFormScreen, NoteForm: NoteFormScreen },
  patientTabs: { Medications: MedicationsTab, Procedures: ProceduresTab, Notes: NotesTab },
};
