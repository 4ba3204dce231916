import { Refusal } from '../../utils/parsed';

export const REQUEST_MS = 15_000;
export const TRANSFER_MS = 120_000;

export class Offline extends Refusal {
  constructor() {
    super('Offline — try later');
  }
}

/** Gives up on work that takes too long. Aborting its requests is not enough: the SDK retries, and a body can stall. */
export function within<T>(ms: number, work: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Offline()), ms);
    void work()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
