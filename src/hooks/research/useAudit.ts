import { useFormik, type FormikContextType } from 'formik';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { listAuditCases, listProcedureTypes, summariseAudit } from '../../services/records/research/audit';
import type { AuditCase, AuditFilter, AuditSummary, RecordedType } from '../../types/audit';
import type { Loadable, Paged } from '../../types/loadable';
import { deviceCalendar } from '../../utils/dateEntry';
import { rangeSchema, rangeValues } from '../../utils/rangeForm';
import type { Report } from '../../utils/reports/model';
import { carriedForward, filterOf, lastTwelveMonths, type AuditValues } from '../../utils/research/auditForm';
import { auditReport, MAX_PRINTED_CASES } from '../../utils/research/auditReport';
import { useAcuityUnit } from '../usePreferences';
import { usePagedRead, useRead } from '../useRecords';
import { useToday } from '../useToday';

export const useProcedureTypes = (): Loadable<RecordedType[]> => useRead(['procedureTypes'], listProcedureTypes);

/** The audit follows the form as it is typed, so there is nothing to submit. */
export function useAuditForm(): { formik: FormikContextType<AuditValues>; filter: AuditFilter | null } {
  const today = useToday();
  const [initialValues] = useState({ ...rangeValues(lastTwelveMonths(today)), type: '' });
  const formik = useFormik({
    initialValues,
    validationSchema: () => rangeSchema(deviceCalendar()),
    onSubmit: () => undefined,
  });
  const filter = filterOf(formik.values, deviceCalendar());

  // The tab stays mounted for days, and must not leave out the cases since it was first opened.
  const shownOn = useRef(today);
  useLayoutEffect(() => {
    if (filter && shownOn.current !== today) {
      void formik.setValues({ ...formik.values, ...rangeValues(carriedForward(filter, shownOn.current, today)) });
    }
    shownOn.current = today;
  });
  return { formik, filter };
}

export const useAuditCases = (filter: AuditFilter | null): Paged<AuditCase> =>
  usePagedRead(['auditCases', filter], async (db, offset, limit) =>
    filter ? listAuditCases(db, filter, offset, limit) : [],
  );

export const useAuditSummary = (filter: AuditFilter | null): Loadable<AuditSummary | null> =>
  useRead(['auditSummary', filter], async db => filter && summariseAudit(db, filter));

/** The report follows `identify` in the same render, so names can never be shared while the box is clear. */
export function useAuditReport(filter: AuditFilter, identify: boolean): Loadable<Report> {
  const unit = useAcuityUnit();
  const today = useToday();
  const { data: audit, ...state } = useRead(['auditReport', filter], db =>
    db.transaction(async trx => ({
      filter,
      summary: await summariseAudit(trx, filter),
      cases: await listAuditCases(trx, filter, 0, MAX_PRINTED_CASES),
    })),
  );
  const data = useMemo(() => audit && auditReport(audit, { identify, unit, today }), [audit, identify, unit, today]);
  return { ...state, data };
}
