import { SURGEON_ROLE_NAMES } from '../../data/labels';
import type { AuditSummary, MeanChange, Tally } from '../../types/audit';
import type { Procedure } from '../../types/records';
import { groupBy } from '../collections';
import { complicationNames, realComplications } from '../treatment/complications';
import { fold } from '../text';

type CaseCount = 'count' | 'unlinked' | 'acuities' | 'lowVision' | 'mixed' | 'pressures';
type Sum = CaseCount | 'acuityChange' | 'pressureChange';

/** Sums over the cases that have the same role and the same complications. */
export type CaseGroup = Pick<Procedure, 'role' | 'complications'> & Record<Sum, number>;

const total = (items: readonly { count: number }[]): number => items.reduce((sum, item) => sum + item.count, 0);

/** Adds up the entries that differ only in case or accents, the commonest first. */
const merged = (entries: Tally[]): Tally[] =>
  [...groupBy(entries, entry => fold(entry.name)).values()]
    .map(same => ({ name: same[0]?.name ?? '', count: total(same) }))
    .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name));

/** A case counts once for each complication, however often it lists it. */
function complicationsOf({ complications, count }: CaseGroup): Tally[] {
  const named = realComplications(complications).flatMap(complicationNames);
  return [...new Map(named.map(name => [fold(name), name])).values()].map(name => ({ name, count }));
}

export function tallyCases(groups: CaseGroup[]): AuditSummary {
  const sum = (name: Sum): number => groups.reduce((soFar, group) => soFar + group[name], 0);
  const change = (changes: Sum, n: number): MeanChange => ({ n, mean: n ? sum(changes) / n : null });
  return {
    count: total(groups),
    complicated: total(groups.filter(group => realComplications(group.complications).length)),
    unlinked: sum('unlinked'),
    complications: merged(groups.flatMap(complicationsOf)),
    roles: merged(groups.map(({ role, count }) => ({ name: role ? SURGEON_ROLE_NAMES[role] : 'Not stated', count }))),
    acuity: { ...change('acuityChange', sum('acuities')), lowVision: sum('lowVision'), mixed: sum('mixed') },
    pressure: change('pressureChange', sum('pressures')),
  };
}
