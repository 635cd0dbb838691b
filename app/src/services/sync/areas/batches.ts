import {batchValue, localDate, toIso, toNano} from '@coffee/domain';
import type {Batch, BatchDocument} from '@coffee/domain';
import type {Area, Surroundings} from '../area';
import {type Edit} from '../edit';
import {added, collection, newRecord, removed, type Change} from './collection';

/** The batch that an edit makes, at the costs that the owner saw. */
export const batchOf = ({
  args,
  at,
  items,
}: Edit<'createBatch'>): BatchDocument => ({
  at: toIso(at),
  ...args,
  value: batchValue(args.lines, id => toNano(items[id]?.avgCost ?? 0)),
});

function changes(edit: Edit, {shop}: Surroundings): Change<Batch>[] {
  if (edit.route === 'undoBatch') return [removed(edit.args.id)];
  if (edit.route !== 'createBatch') return [];
  const batch = batchOf(edit);
  const date = localDate(Date.parse(batch.at), shop.timeZone);
  return [added({...newRecord(edit), ...batch, date})];
}

export const batchArea: Area = collection({
  list: 'listBatches',
  get: 'getBatch',
  changes,
  order: (a, b) => Date.parse(b.at) - Date.parse(a.at),
});
