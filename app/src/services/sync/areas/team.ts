import {searchKey, toIso} from '@coffee/domain';
import type {Staff} from '@coffee/domain';
import type {Area} from '../area';
import {fieldsOf, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  newRecord,
  patched,
  type Change,
} from './collection';

function staffChanges(edit: Edit): Change<Staff>[] {
  if (edit.route === 'updateStaff') return [patched(edit)];
  if (edit.route !== 'createStaff') return [];
  const fresh = {...newRecord(edit), active: true, createdAt: toIso(edit.at)};
  return [added({...fresh, ...fieldsOf(edit)})];
}

export const teamAreas: Area[] = [
  collection({
    list: 'listStaff',
    get: 'getStaff',
    changes: staffChanges,
    order: (a, b) =>
      ascending(searchKey(a.displayName), searchKey(b.displayName)),
  }),
];
