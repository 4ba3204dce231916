import { create } from 'zustand';
import { explainFailure } from '../utils/failure';

export interface Question {
  title: string;
  message: string;
  /** Without it, the dialog only informs. */
  yes?: string;
  no?: string;
  destructive?: boolean;
}

interface Prompts {
  /** The first is on screen. */
  questions: (Question & { answer: (yes: boolean) => void })[];
  toast: { message: string } | null;
}

export const usePrompts = create<Prompts>(() => ({ questions: [], toast: null }));

/** Shows a dialog, and resolves to whether the user said yes. */
export const ask = (question: Question): Promise<boolean> =>
  new Promise(resolve => {
    const entry = {
      ...question,
      answer(yes: boolean) {
        usePrompts.setState(({ questions }) => ({ questions: questions.filter(other => other !== entry) }));
        resolve(yes);
      },
    };
    const { questions } = usePrompts.getState();
    // A double tap asks once.
    if (questions.some(({ title, message }) => title === question.title && message === question.message))
      resolve(false);
    else usePrompts.setState({ questions: [...questions, entry] });
  });

/** Confirms, for a moment, that something worked. */
export const toast = (message: string): void => usePrompts.setState({ toast: { message } });

/** Runs an action that has no form to show its failure, and tells the user if it fails. Resolves to whether it worked. */
export async function attempt(failureTitle: string, action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    await ask({ title: failureTitle, message: explainFailure(error) });
    return false;
  }
}
