import { useMemo } from 'react';

import type { Search } from '../../clients/search.rules';
import { useAppSelector } from '../../shared/components/use-store.hook';
import { selectRegion } from '../directory.selectors';

export function useMatches<Item>(
  search: Search<Item>,
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const region = useAppSelector(selectRegion);
  return useMemo(() => search.find(items, query, region), [search, items, query, region]);
}
