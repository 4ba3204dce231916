import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Toast } from '../../components/Toast';
import { usePrompts } from '../../stores/prompts';

const TOAST_MS = 2500;

/** Shows what `ask` and `toast` were given. */
export function PromptHost(): ReactElement {
  const question = usePrompts(prompts => prompts.questions[0]);
  const toast = usePrompts(prompts => prompts.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => usePrompts.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      {toast && <Toast message={toast.message} />}
      {question && (
        <Dialog
          key={question.message}
          title={question.title}
          message={question.message}
          onClose={() => question.answer(false)}
        >
          <Button
            compact
            kind={question.yes ? 'secondary' : 'primary'}
            label={question.no ?? (question.yes ? 'Cancel' : 'OK')}
            onPress={() => question.answer(false)}
          />
          {question.yes ? (
            <Button
              compact
              kind={question.destructive ? 'danger' : 'primary'}
              label={question.yes}
              onPress={() => question.answer(true)}
            />
          ) : null}
        </Dialog>
      )}
    </>
  );
}
