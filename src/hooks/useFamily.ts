import { listFamily, listFamilyCards } from '../services/records/patientList';
import type { Loadable, Paged } from '../types/loadable';
import type { FamilyMember, ListedPatient } from '../types/views';
import { useIsPersonal } from './usePreferences';
import { usePagedRead, useRead } from './useRecords';

const MAX_MEMBER_TABS = 30;

export const useFamilyCards = (search: string): Paged<FamilyMember> =>
  usePagedRead(['familyCards', search], (db, offset, limit) => listFamilyCards(db, search, offset, limit), {
    keepPrevious: true,
  });

/** The members that a member's page switches between. A clinician's patients are not a family, so there are none. */
export function useSwitchableFamily(): Loadable<ListedPatient[]> {
  const personal = useIsPersonal();
  return useRead(['family', personal], async db => (personal ? listFamily(db, '', 0, MAX_MEMBER_TABS) : []));
}
