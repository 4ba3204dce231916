import { useState } from 'react';
import { deleteDrawing, saveDrawing } from '../../services/drawings/drawings';
import { ask } from '../../stores/prompts';
import type { Drawing, Eye, Stroke } from '../../types/records';
import { parseDay } from '../../utils/dateEntry';
import { drawingSchema, drawingValues, type DrawingValues } from '../../utils/drawing/drawingForm';
import { advance, redo, startHistory, undo, type History } from '../../utils/drawing/history';
import { checkStrokes } from '../../utils/drawing/strokes';
import { valueOf } from '../../utils/parsed';
import type { Subject } from '../usePatientRecords';
import { useRecordForm, type RecordForm } from '../useRecordForm';
import { useWrite } from '../useRecords';
import { useToday } from '../useToday';

interface DrawingForm {
  form: RecordForm<DrawingValues>;
  strokes: Stroke[];
  /** Replaces the strokes, as one step that can be undone. */
  draw: (strokes: Stroke[]) => void;
  /** Each is null when there is nothing for it to do. */
  steps: Record<'undo' | 'redo' | 'clear', (() => void) | null>;
  remove: (() => void) | null;
}

export function useDrawingForm(
  { patient, id, stored }: Subject<Drawing>,
  capture: () => Promise<Uint8Array<ArrayBuffer>>,
): DrawingForm {
  const save = useWrite(saveDrawing);
  const remove = useWrite(deleteDrawing);
  const [history, setHistory] = useState(() => startHistory(stored?.strokes ?? []));
  const strokes = history.now;
  const form = useRecordForm({
    initialValues: drawingValues(stored, useToday()),
    schema: calendar => drawingSchema(calendar, patient.dob),
    async save({ template, visitId, ...values }, calendar) {
      const date = valueOf(parseDay(values.date, calendar));
      const drawing = { id, patientId: patient.id, visitId, template, eye: values.eye as Eye, date, strokes };
      await save(drawing, await capture());
    },
  });

  function moveTo(next: History<Stroke[]>): void {
    setHistory(next);
    const inked = next.now === stored?.strokes ? 'stored' : 'changed';
    const ink = next.now.length ? inked : 'none';
    if (ink !== form.formik.values.ink) void form.formik.setFieldValue('ink', ink);
  }

  function draw(next: Stroke[]): void {
    const checked = checkStrokes(next);
    if (checked.ok) moveTo(advance(history, next));
    else void ask({ title: 'This drawing is full', message: checked.reason });
  }

  const deletion = { title: 'Delete this drawing?', message: 'It cannot be undone.' };
  return {
    form,
    strokes,
    draw,
    steps: {
      undo: history.before && (() => moveTo(undo(history))),
      redo: history.after && (() => moveTo(redo(history))),
      clear: strokes.length ? () => draw([]) : null,
    },
    remove: stored && (() => void form.deleteAndLeave(deletion, () => remove(stored))),
  };
}
