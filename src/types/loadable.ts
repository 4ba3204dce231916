/** A read that may be under way (no data yet) or may have failed. */
export interface Loadable<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => void;
}

export interface Paged<T> extends Loadable<T[]> {
  loadMore: () => void;
}
