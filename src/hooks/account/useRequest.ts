import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { explainFailure } from '../../utils/failure';

export interface Request<Name> {
  /** Which button spins. */
  busy: Name | null;
  failure: string | null;
  /** `then` is skipped if the user has left by the time the answer comes. */
  run: <Result>(name: Name, work: () => Promise<Result>, then?: (result: Result) => void) => Promise<void>;
  clear: () => void;
}

/** A finished call may hold a password. At 0, one that outlives its screen would be polled without a pause. */
const FORGET_MS = 250;

/** Calls to the server from one screen, one at a time. */
export function useRequest<Name extends string>(): Request<Name> {
  // A ref, because the second tap of a double tap arrives before the next render.
  const running = useRef(false);
  const { mutateAsync, isPending, variables, error, reset } = useMutation({
    mutationFn: ({ work }: { name: Name; work: () => Promise<unknown> }) => work(),
    // Offline, a call must fail and say so, not wait for the network.
    networkMode: 'always',
    gcTime: FORGET_MS,
  });
  return {
    busy: isPending ? variables.name : null,
    failure: error && explainFailure(error),
    async run<Result>(name: Name, work: () => Promise<Result>, then?: (result: Result) => void) {
      if (running.current) return;
      running.current = true;
      await mutateAsync({ name, work }, { onSuccess: result => then?.(result as Result) }).catch(() => undefined);
      running.current = false;
    },
    clear: reset,
  };
}
