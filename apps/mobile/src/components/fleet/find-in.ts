import type { Loadable } from '../ui/QueryState';

/** One record of a whole list, in the shape that QueryState reads. */
export function findIn<Item extends { id: string }>(
  list: Loadable<Item[]>,
  id: string,
): Loadable<Item> {
  const data = list.data?.find((item) => item.id === id);
  return { ...list, data, error: list.data && !data ? { code: 'not_found' } : list.error };
}
