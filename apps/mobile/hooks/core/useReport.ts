import type { FilterQuery } from '@ffm/models';
import { useQuery } from '@tanstack/react-query';
import { useFilter } from './useFilter';
import { loadedOf, useLiveOptions, type DataSource, type Loaded } from './useServerData';

interface Options<Data> extends DataSource {
  load: (filter: FilterQuery) => Promise<Data>;
}

/** A live answer to the global filter. */
export function useReport<Data>({ load, topics, params, ...source }: Options<Data>): Loaded<Data> {
  const filter = useFilter().query;
  const live = useLiveOptions({ ...source, topics: [...topics, 'companies'], params: { filter, params } });
  return loadedOf(useQuery({ ...live, queryFn: () => load(filter) }));
}
