/** A value that can be taken back and forth. The steps are linked, so that the last costs what the first did. */
export interface History<T> {
  now: T;
  before: Step<T> | null;
  after: Step<T> | null;
}

interface Step<T> {
  value: T;
  further: Step<T> | null;
}

export const startHistory = <T>(now: T): History<T> => ({ now, before: null, after: null });

export const advance = <T>({ now, before }: History<T>, next: T): History<T> => ({
  now: next,
  before: { value: now, further: before },
  after: null,
});

export function undo<T>(history: History<T>): History<T> {
  const { now, before, after } = history;
  return before ? { now: before.value, before: before.further, after: { value: now, further: after } } : history;
}

export const redo = <T>(history: History<T>): History<T> =>
  history.after ? { ...advance(history, history.after.value), after: history.after.further } : history;
