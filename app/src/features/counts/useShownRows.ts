import {matchesSearch} from '@coffee/domain';
import {useMemo, useState} from 'react';
import type {AreaChoice} from './components/AreaChips';
import {rowKey, type SheetRow} from './rows';

interface Shortlist {
  label: 'Not counted' | 'Recount';
  /** Fixed when the filter goes on, so that a row does not vanish at its first digit. */
  keys: ReadonlySet<string>;
}

interface Filters {
  area: AreaChoice;
  search: string;
  only: Shortlist | undefined;
}

interface ShownRows extends Filters {
  /** The areas that have something to count. */
  areaIds: SheetRow['areaId'][];
  inArea: readonly SheetRow[];
  shown: SheetRow[];
  filter: (changes: Partial<Filters>) => void;
}

export const shortlist = (
  label: Shortlist['label'],
  rows: readonly SheetRow[],
): Shortlist => ({
  label,
  keys: new Set(rows.map(rowKey)),
});

/** Narrows a count's rows by area, by a search, and to a shortlist. */
export function useShownRows(
  rows: readonly SheetRow[],
  initialSearch: string,
): ShownRows {
  const [filters, setFilters] = useState<Filters>({
    area: null,
    search: initialSearch,
    only: undefined,
  });
  return useMemo(() => {
    const {search, only} = filters;
    const areaIds = [...new Set(rows.map(row => row.areaId))];
    const area = areaIds.some(id => id === filters.area) ? filters.area : null;
    const inArea =
      area === null ? rows : rows.filter(row => row.areaId === area);
    return {
      area,
      search,
      only,
      areaIds,
      inArea,
      shown: inArea.filter(
        row =>
          (only?.keys.has(rowKey(row)) ?? true) &&
          (!search || matchesSearch(row.item.name, search)),
      ),
      filter: changes => setFilters(old => ({...old, ...changes})),
    };
  }, [rows, filters]);
}
