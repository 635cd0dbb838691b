import {keepersByItem} from '@coffee/domain';
import type {Keeper, StorageArea} from '@coffee/domain';
import {useMemo} from 'react';
import {useAll} from '../../store';

export interface Areas {
  list: readonly StorageArea[];
  /** By item. */
  keepers: ReadonlyMap<string, Keeper[]>;
  nameOf: (areaId: string | undefined) => string;
}

export function useAreas(): Areas {
  const {data} = useAll('listStorageAreas');
  return useMemo(() => {
    const list = data ?? [];
    return {
      list,
      keepers: keepersByItem(list),
      nameOf: areaId =>
        list.find(({id}) => id === areaId)?.name ??
        (areaId ? 'Deleted area' : 'Other items'),
    };
  }, [data]);
}
