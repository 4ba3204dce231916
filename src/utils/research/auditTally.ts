import { SURGEON_ROLE_NAMES } from '../../data/labels';
import { COMPLICATIONS } from '../../data/terms';
import type { AuditSummary, Tally } from '../../types/audit';
import type { Procedure } from '../../types/records';
import { groupBy } from '../collections';
import { realComplications } from '../procedures';
import { fold, spelledAsIn } from '../text';

/** Cases that have the same role and the same complications. */
export interface CaseGroup extends Pick<Procedure, 'role' | 'complications'> {
  count: number;
  unlinked: number;
}

const total = (items: readonly { count: number }[]): number => items.reduce((sum, item) => sum + item.count, 0);

/** Adds up the entries that differ only in case or accents, the commonest first. */
const merged = (entries: Tally[]): Tally[] =>
  [...groupBy(entries, entry => fold(entry.name)).values()]
    .map(same => ({ name: same[0]?.name ?? '', count: total(same) }))
    .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name));

/** A case counts once for each complication, however often it lists it. */
function complicationsOf({ complications, count }: CaseGroup): Tally[] {
  const names = new Map(realComplications(complications).map(name => [fold(name), name]));
  return [...names.values()].map(name => ({ name: spelledAsIn(COMPLICATIONS, name), count }));
}

export const tallyCases = (groups: CaseGroup[]): Omit<AuditSummary, 'acuity' | 'pressure'> => ({
  count: total(groups),
  complicated: total(groups.filter(group => realComplications(group.complications).length)),
  unlinked: groups.reduce((sum, group) => sum + group.unlinked, 0),
  complications: merged(groups.flatMap(complicationsOf)),
  roles: merged(groups.map(({ role, count }) => ({ name: role ? SURGEON_ROLE_NAMES[role] : 'Not stated', count }))),
});
