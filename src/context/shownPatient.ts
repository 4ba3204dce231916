import { createContext, use } from 'react';
import type { Patient } from '../types/records';

/** The header and the tabs take the patient from here, so the name and the records change in the same frame. */
export const ShownPatient = createContext<Patient | null>(null);

export function useShownPatient(): Patient {
  const patient = use(ShownPatient);
  if (!patient) throw new Error('Only the patient page shows a patient');
  return patient;
}
