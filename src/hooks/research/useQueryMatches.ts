import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/services';
import { explainMatches, findMatches } from '../../services/records/research/query';
import type { Paged } from '../../types/loadable';
import type { Query, QueryMatch } from '../../types/query';
import { useToday } from '../useToday';

const PAGE_MATCHES = 30;

/** The records are searched once, for the first page. Each page hands the next the ids that are left. */
export function useQueryMatches(query: Query): Paged<QueryMatch> & { total: number } {
  const { db } = useServices();
  const today = useToday();
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: ['matches', query, today],
    async queryFn({ pageParam: remainingIds }) {
      if (!remainingIds) return findMatches(db, query, today, PAGE_MATCHES);
      const matches = await explainMatches(db, query, today, remainingIds.slice(0, PAGE_MATCHES));
      return { ids: remainingIds, matches };
    },
    initialPageParam: null as string[] | null,
    getNextPageParam: ({ ids }) => (ids.length > PAGE_MATCHES ? ids.slice(PAGE_MATCHES) : null),
    enabled: useIsFocused(),
  });
  return {
    data: useMemo(() => data?.pages.flatMap(page => page.matches), [data]),
    total: data?.pages[0]?.ids.length ?? 0,
    error,
    refetch,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
