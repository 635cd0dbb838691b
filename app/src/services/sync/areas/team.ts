import {searchKey, toIso} from '@coffee/domain';
import type {CoachingNote, Staff} from '@coffee/domain';
import type {Area} from '../area';
import {fieldsOf, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  newRecord,
  patched,
  removed,
  type Change,
} from './collection';

function staffChanges(edit: Edit): Change<Staff>[] {
  if (edit.route === 'updateStaff') return [patched(edit)];
  if (edit.route !== 'createStaff') return [];
  const fresh = {...newRecord(edit), active: true, createdAt: toIso(edit.at)};
  return [added({...fresh, ...fieldsOf(edit)})];
}

function noteChanges(edit: Edit): Change<CoachingNote>[] {
  if (edit.route === 'updateNote') return [patched(edit)];
  if (edit.route === 'deleteNote') return [removed(edit.args.id)];
  if (edit.route !== 'createNote') return [];
  const fresh = {...newRecord(edit), createdAt: toIso(edit.at)};
  return [added({...fresh, reason: null, feedbackIds: [], ...fieldsOf(edit)})];
}

export const teamAreas: Area[] = [
  collection({
    list: 'listStaff',
    get: 'getStaff',
    changes: staffChanges,
    order: (a, b) =>
      ascending(searchKey(a.displayName), searchKey(b.displayName)),
  }),
  collection({
    list: 'listNotes',
    get: 'getNote',
    changes: noteChanges,
    matches: (note, {staffId = note.staffId}) => note.staffId === staffId,
    order: (a, b) =>
      ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt),
  }),
];
