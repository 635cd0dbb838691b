import {isNewNegative, matchesFeedback} from '@coffee/domain';
import type {Feedback} from '@coffee/domain';
import type {Area} from '../area';
import {fieldsOf} from '../edit';
import {ascending, collection, patched, type Change} from './collection';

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

export const feedbackAreas: Area[] = [
  reviewing,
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
