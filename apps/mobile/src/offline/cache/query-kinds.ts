import type { Page } from '@rural-cargo/shared/wire';
import type { ApiCall } from '../../services/api-call';
import { request } from '../../services/client';
import type { CacheKey } from './keys';

export interface OneQuery<Data> {
  queryKey: CacheKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

export interface PagedQuery<OnePage> {
  queryKey: CacheKey;
  queryFn: (context: { signal: AbortSignal; pageParam: string | undefined }) => Promise<OnePage>;
  initialPageParam: string | undefined;
  getNextPageParam: (page: OnePage) => string | null;
}

export function one<Reply, Data = Reply>(
  queryKey: CacheKey,
  call: ApiCall<Reply>,
  keep?: (reply: Reply) => Data,
): OneQuery<Data> {
  return {
    queryKey,
    queryFn: async ({ signal }) => {
      const reply = await request(call, signal);
      return keep ? keep(reply) : (reply as unknown as Data);
    },
  };
}

export function paged<Reply extends Page<unknown>, Data extends Page<unknown> = Reply>(
  queryKey: CacheKey,
  call: (cursor?: string) => ApiCall<Reply>,
  keep?: (reply: Reply) => Data,
): PagedQuery<Data> {
  return {
    queryKey,
    queryFn: (context) => one(queryKey, call(context.pageParam), keep).queryFn(context),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** For short lists that forms choose from. */
export function whole<Item>(
  queryKey: CacheKey,
  call: (cursor?: string) => ApiCall<Page<Item>>,
): OneQuery<Item[]> {
  return {
    queryKey,
    queryFn: async ({ signal }) => {
      let page = await request(call(), signal);
      const items = [...page.items];
      while (page.nextCursor) {
        page = await request(call(page.nextCursor), signal);
        items.push(...page.items);
      }
      return items;
    },
  };
}
