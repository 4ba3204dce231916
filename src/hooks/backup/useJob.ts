import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { OnProgress, Progress } from '../../types/backup';
import { WrongPassphrase } from '../../utils/backup/refusals';
import { explainFailure } from '../../utils/failure';

/** Names the step that starts now, and returns what hears its progress. */
type BeginStep = (step: string) => OnProgress;

export interface Job {
  /** Null while nothing runs. */
  progress: Progress | null;
  failure: string | null;
  run(work: (begin: BeginStep) => Promise<void>, onWrongPassphrase?: (message: string) => void): Promise<void>;
}

/** Long work, one piece at a time. Once its screen has closed, it stops at its next step or report of progress. */
export function useJob(): Job {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef(false);
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  const begin: BeginStep = step => {
    let last: number | null | undefined;
    function report(percent: number | null): void {
      if (!shown.current) throw new Error('Stopped');
      if (percent !== last) setProgress({ step, percent: (last = percent) });
    }
    report(null);
    return fraction => report(Math.floor(fraction * 100));
  };

  const run: Job['run'] = async (work, onWrongPassphrase) => {
    if (running.current) return;
    running.current = true;
    Keyboard.dismiss();
    setFailure(null);
    await work(begin).catch((error: unknown) =>
      error instanceof WrongPassphrase ? onWrongPassphrase?.(error.message) : setFailure(explainFailure(error)),
    );
    running.current = false;
    setProgress(null);
  };

  return { progress, failure, run };
}
