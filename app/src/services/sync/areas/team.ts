import {isNewNegative, matchesFeedback, searchKey, toIso} from '@coffee/domain';
import type {Feedback, Staff} from '@coffee/domain';
import type {Area} from '../area';
import {fieldsOf, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  inRange,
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

const reviewing: Area = {
  overlays: {
    getDashboard(dashboard, edit) {
      if (edit.route !== 'updateFeedback') return dashboard;
      const change =
        Number(isNewNegative({...edit.record, ...fieldsOf(edit)})) -
        Number(isNewNegative(edit.record));
      const count = Math.max(0, dashboard.newNegativeFeedbackCount + change);
      return change
        ? {...dashboard, newNegativeFeedbackCount: count}
        : dashboard;
    },
  },
  rules: {
    updateFeedback: {
      // Only two different notes leave the owner something to choose.
      mergesWith: ({args, record}, {note}) =>
        args.note === undefined || note === args.note || note === record.note,
    },
  },
};

export const teamAreas: Area[] = [
  reviewing,
  collection({
    list: 'listStaff',
    get: 'getStaff',
    changes: staffChanges,
    order: (a, b) =>
      ascending(searchKey(a.displayName), searchKey(b.displayName)),
  }),
  collection({
    list: 'listShifts',
    get: 'getShift',
    changes: () => [],
    matches: ({staffId, date}, args) =>
      staffId === (args.staffId ?? staffId) && inRange(date, args),
    order: (a, b) => ascending(b.openedAt, a.openedAt),
  }),
  collection({
    list: 'listFeedback',
    get: 'getFeedback',
    changes: (edit): Change<Feedback>[] =>
      edit.route === 'updateFeedback' ? [patched(edit)] : [],
    matches: matchesFeedback,
    order: (a, b) =>
      ascending(b.createdAt, a.createdAt) || ascending(b.id, a.id),
  }),
];
