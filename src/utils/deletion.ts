import type { DatedKind, Holding } from '../types/views';
import { counted } from './text';

type Count = Pick<Holding, 'kind' | 'count'>;

const NOUNS: Record<DatedKind, string> = {
  visit: 'visit',
  target: 'pressure target',
  medication: 'medication',
  procedure: 'procedure',
  drawing: 'drawing',
  annotation: 'note',
};

const inWords = (counts: readonly Count[]): string =>
  counts
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => counted(count, NOUNS[kind]))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');

const hasProcedures = (counts: readonly Count[]): boolean =>
  counts.some(({ kind, count }) => kind === 'procedure' && count > 0);

export function describePatientDeletion(holdings: readonly Count[]): string {
  const records = inWords(holdings);
  const audit = hasProcedures(holdings) ? ' Their cases leave the audit too.' : '';
  return `${records ? `This also deletes their ${records}.` : 'They have no other records.'}${audit} It cannot be undone.`;
}

export function describeVisitDeletion(links: readonly Count[]): string {
  const linked = inWords(links);
  const kept = linked ? ` The ${linked} linked to it will be kept, but unlinked.` : '';
  const audit = hasProcedures(links) ? ' The audit will no longer use its values.' : '';
  return `Its readings leave the graphs.${kept}${audit} It cannot be undone.`;
}
