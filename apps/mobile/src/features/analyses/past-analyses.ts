import { listAnalyses } from '@fmp/contract/analyses';
import type { ResponseOf } from '@fmp/contract/endpoint';
import type { InfiniteData, QueryKey, UnusedSkipTokenInfiniteOptions } from '@tanstack/react-query';
import type { Call } from '../../api/session';
import { keyOf } from '../../api/use-api';

type Page = ResponseOf<typeof listAnalyses>;

export function pastAnalyses(
  call: Call,
): UnusedSkipTokenInfiniteOptions<Page, Error, InfiniteData<Page>, QueryKey, string | undefined> {
  return {
    queryKey: keyOf(listAnalyses),
    queryFn: ({ pageParam }) => call(listAnalyses, { query: { after: pageParam ?? undefined } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    staleTime: 0,
  };
}
