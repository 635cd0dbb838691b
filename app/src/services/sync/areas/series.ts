import {changedSeries, localDate, newSeries, seriesUpTo} from '@coffee/domain';
import type {Series, Shop} from '@coffee/domain';
import type {Area, Surroundings} from '../area';
import {fieldsOf, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  newRecord,
  removed,
  versioned,
  type Change,
} from './collection';

/** What the server books at once for a new or changed series, and how the series then stands. */
export function seriesAfter(
  edit: Edit<'createSeries' | 'updateSeries'>,
  {timeZone}: Shop,
  standing?: Series,
): ReturnType<typeof seriesUpTo> {
  const series =
    edit.route === 'createSeries'
      ? newSeries(edit.args)
      : changedSeries(standing ?? edit.record, fieldsOf(edit));
  return seriesUpTo(series, localDate(edit.at, timeZone));
}

function changes(edit: Edit, {shop}: Surroundings): Change<Series>[] {
  switch (edit.route) {
    case 'createSeries':
      return [added({...newRecord(edit), ...seriesAfter(edit, shop).series})];
    case 'updateSeries':
      return [
        {
          id: edit.record.id,
          seen: edit.record,
          to: standing =>
            versioned(
              {...standing, ...seriesAfter(edit, shop, standing).series},
              edit,
            ),
        },
      ];
    case 'stopSeries':
      return [removed(edit.record.id)];
    default:
      return [];
  }
}

export const seriesArea: Area = collection({
  list: 'listSeries',
  get: 'getSeries',
  changes,
  order: (a, b) => ascending(a.nextDate + a.id, b.nextDate + b.id),
});
