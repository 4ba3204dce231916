import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useId, useMemo } from 'react';
import { useServices } from '../context/services';
import type { Db } from '../services/records/connection';
import type { Loadable, Paged } from '../types/loadable';

// How every hook reaches the database. A key names everything that its read depends on.

interface ReadOptions {
  /** Shows the last key's data until the new key's arrives. Never for records that sit under someone's name. */
  keepPrevious?: boolean;
}

const PAGE_ROWS = 30;

/** A read that follows writes. A hidden screen catches up when it is shown again, so it never slows a save. */
export function useRead<T>(queryKey: QueryKey, read: (db: Db) => Promise<T>, options?: ReadOptions): Loadable<T> {
  const { db } = useServices();
  const { data, error, refetch } = useQuery<T>({
    queryKey,
    queryFn: () => read(db),
    enabled: useIsFocused(),
    ...(options?.keepPrevious && { placeholderData: keepPreviousData }),
  });
  return { data, error, refetch };
}

/** A fresh read that is never repeated, for what a form starts from. */
export function useReadOnce<T>(read: (db: Db) => Promise<T>): Loadable<T> {
  const { db } = useServices();
  const { data, error, refetch } = useQuery({ queryKey: [useId()], queryFn: () => read(db), staleTime: 'static' });
  return { data, error, refetch };
}

export function usePagedRead<T>(
  queryKey: QueryKey,
  read: (db: Db, offset: number, limit: number) => Promise<T[]>,
  options?: ReadOptions,
): Paged<T> {
  const { db } = useServices();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(db, pageParam, PAGE_ROWS),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === PAGE_ROWS ? offset + PAGE_ROWS : null),
    enabled: useIsFocused(),
    ...(options?.keepPrevious && { placeholderData: keepPreviousData }),
  });
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data: useMemo(() => data?.pages.flat(), [data]), error, refetch, loadMore };
}

/** Binds a service that writes. Once it has, every read is brought up to date. */
export function useWrite<Args extends unknown[], Result>(
  write: (db: Db, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const { db } = useServices();
  const reads = useQueryClient();
  return useCallback(
    async (...args) => {
      const result = await write(db, ...args);
      await reads.invalidateQueries();
      return result;
    },
    [db, reads, write],
  );
}
