import { useEffect, useLayoutEffect, useRef } from 'react';
import { useServices } from '../../context/services';
import { newId } from '../../services/device/ids';
import { deleteDraft } from '../../services/records/drafts';
import { countVisitLinks } from '../../services/records/visitHistory';
import { saveVisit } from '../../services/records/visits';
import { ask, attempt, toast, type Question } from '../../stores/prompts';
import { deviceCalendar } from '../../utils/dateEntry';
import { describeVisitDeletion } from '../../utils/deletion';
import { Refusal } from '../../utils/parsed';
import { visitSchema } from '../../utils/visits/visitSchema';
import { asDraft, visitInput, type VisitValues } from '../../utils/visits/visitValues';
import { useDeleteRecord } from '../usePatientRecords';
import { usePostOpLink } from '../usePostOpLink';
import { useIsPersonal } from '../usePreferences';
import { useRecordForm, type RecordForm } from '../useRecordForm';
import { useWrite } from '../useRecords';
import { useDraft } from './useDraft';
import { useEarlyReviewQuestion } from './useReviews';
import type { VisitSubject } from './useVisitSubject';

const EMPTY_VISIT: Question = {
  title: 'Save an empty visit?',
  message: 'Nothing has been entered. It would still count as the last visit, and clear a review that is due.',
  yes: 'Save anyway',
  no: 'Keep editing',
};

/** The form of a clinic visit or a home reading. */
export function useVisitForm(subject: VisitSubject): { form: RecordForm<VisitValues>; deleteVisit: () => void } {
  const { patient, isStored, initialValues, draftOwner, draft } = subject;
  const atHome = initialValues.type === 'home';
  const { db } = useServices();
  const write = useWrite(saveVisit);
  const discardDraft = useWrite(deleteDraft);
  const deleteRecord = useDeleteRecord();
  const keeper = useDraft(draftOwner);
  const offerPostOpLink = usePostOpLink();
  const askAboutReviews = useEarlyReviewQuestion();
  // Only the family home lists reviews, so only there is the question worth a tap.
  const listsReviews = useIsPersonal();

  const form: RecordForm<VisitValues> = useRecordForm({
    initialValues,
    schema: calendar => visitSchema(calendar, patient.dob, atHome),
    async save(values, calendar) {
      const visit = visitInput(values, patient.id, calendar, newId);
      if (atHome && !visit.measurements.length) throw new Refusal('Enter the pressure of at least one eye.');
      if (!isStored && !form.formik.dirty && !(await ask(EMPTY_VISIT))) return false;
      await keeper.endWith(() => write(visit, draftOwner ?? undefined));
      toast(atHome ? 'Reading saved' : 'Visit saved');
      await offerPostOpLink(visit);
      if (listsReviews && !isStored && !atHome) await askAboutReviews(visit, subject.otherVisits);
    },
    onDiscard: async () =>
      draftOwner && attempt('The draft was kept', () => keeper.endWith(() => discardDraft(draftOwner))),
  });

  const { values, dirty, setValues } = form.formik;
  useLayoutEffect(() => {
    if (draft) void setValues(draft);
  }, [draft, setValues]);

  const hasChanged = useRef(false);
  useEffect(() => {
    hasChanged.current ||= dirty;
    if (hasChanged.current) keeper.keep(dirty ? asDraft(values, deviceCalendar()) : null);
  }, [keeper, values, dirty]);

  const deleteVisit = (): void =>
    void attempt('Could not delete', async () => {
      const { id, date } = initialValues;
      const title = `Delete the ${atHome ? 'home reading' : 'visit'} of ${date}?`;
      const message = describeVisitDeletion(await countVisitLinks(db, id));
      await form.deleteAndLeave({ title, message }, () => keeper.endWith(() => deleteRecord('visit', id)));
    });

  return { form, deleteVisit };
}
