import type { FullVisit, Visit } from '../../types/records';
import { Refusal } from '../../utils/parsed';
import type { Db } from './connection';
import { getRecords } from './store';
import { listClinicDays } from './visitHistory';
import { getVisits } from './visits';

/** The visits that a record can be linked to, oldest first. */
export async function listClinicVisits(db: Db, patientId: string): Promise<FullVisit[]> {
  const ids = (await listClinicDays(db, patientId)).map(visit => visit.id);
  const visits = new Map((await getVisits(db, ids)).map(visit => [visit.id, visit]));
  return ids.flatMap(id => visits.get(id) ?? []);
}

/** The visits that links name, each of which must be a clinic visit of this patient. Null stands for no link. */
export async function requireLinkable(db: Db, patientId: string, ...links: (string | null)[]): Promise<Visit[]> {
  const ids = [...new Set(links)].filter(id => id !== null);
  const visits = await getRecords(db, 'visit', ids);
  if (visits.length < ids.length) throw new Refusal('The linked visit has been deleted. Choose another, or none.');
  for (const visit of visits) {
    if (visit.patientId !== patientId) throw new Refusal('The linked visit belongs to someone else.');
    if (visit.type === 'home') throw new Refusal('A home reading cannot be linked. Choose a clinic visit.');
  }
  return visits;
}
