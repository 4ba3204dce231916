import { LockGate } from '../../screens/lock/LockGate';
import { PinGroup } from '../../screens/lock/PinGroup';
import { PinScreen } from '../../screens/lock/PinScreen';
import { MedicationFormScreen } from '../../screens/medications/MedicationFormScreen';
import { MedicationsTab } from '../../screens/medications/MedicationsTab';
import { NoteFormScreen } from '../../screens/notes/NoteFormScreen';
import { NotesTab } from '../../screens/notes/NotesTab';
import { ProcedureFormScreen } from '../../screens/procedures/ProcedureFormScreen';
import { ProceduresTab } from '../../screens/procedures/ProceduresTab';
import type { Area } from './area';

declare module '../routes' {
  interface StackRouteMap {
    Pin: { action: 'set' | 'change' | 'remove' };
  }
}

export const treatment: Area = {
  screens: {
    MedicationForm: MedicationFormScreen,
    ProcedureForm: ProcedureFormScreen,
    NoteForm: NoteFormScreen,
    Pin: PinScreen,
  },
  patientTabs: { Medications: MedicationsTab, Procedures: ProceduresTab, Notes: NotesTab },
  settingsGroups: [PinGroup],
  Wrapper: LockGate,
};
