import { useServices } from '../context/services';
import { linkPostOp, listPostOpOffers } from '../services/records/treatment/procedures';
import { ask, attempt, type Question } from '../stores/prompts';
import type { FullVisit, VisitInput } from '../types/records';
import type { AcuityUnit } from '../types/settings';
import { formatDay } from '../utils/calendar';
import { figuresAt, type PostOpOffer } from '../utils/treatment/opLinks';
import { describeProcedure } from '../utils/treatment/procedures';
import { describeEyeAt } from '../utils/treatment/visitChoice';
import { useAcuityUnit } from './usePreferences';
import { useWrite } from './useRecords';

function questionFor({ procedure, visit, replaces }: PostOpOffer, unit: AcuityUnit): Question {
  const valuesAt = (at: FullVisit): string => `${formatDay(at.date)} (${describeEyeAt(at, procedure.eye, unit)})`;
  const offer = `${describeProcedure(procedure)}.\n\nIts outcome would be taken from ${valuesAt(visit)}`;
  const kept = figuresAt(visit, procedure.eye);
  const lost = replaces ? figuresAt(replaces, procedure.eye).filter(figure => !kept.includes(figure)) : [];
  const warning = lost.length ? ` The audit would then have no change in ${lost.join(' or ')} for it.` : '';
  return replaces
    ? {
        title: 'Replace the post-op link?',
        message: `${offer}, in place of ${valuesAt(replaces)}.${warning}`,
        yes: 'Replace',
        no: 'Keep',
      }
    : { title: 'Link as the post-op visit?', message: `${offer}.`, yes: 'Link', no: 'Not now' };
}

/** For after a visit is saved: offers a post-op visit to each procedure that it fits. It never rejects. */
export function usePostOpLink(): (visit: VisitInput) => Promise<void> {
  const { db } = useServices();
  const link = useWrite(linkPostOp);
  const unit = useAcuityUnit();
  return async visit => {
    if (visit.type !== 'postop') return;
    await attempt('The visit was saved, but not linked', async () => {
      for (const offer of await listPostOpOffers(db, visit)) {
        if (await ask(questionFor(offer, unit))) await link(offer.procedure.id, visit.id);
      }
    });
  };
}
