import {
  filedUnder,
  hasNewComplaint,
  matchesFeedback,
  matchesStars,
  ratingsOf,
  reviewMarks,
} from '@coffee/domain';
import type {Feedback, FeedbackQuery, ReasonCounts} from '@coffee/domain';
import {sameValue} from '../../../utils/sameValue';
import type {Area} from '../area';
import {fieldsOf, type Edit} from '../edit';
import {ascending, collection, versioned, type Change} from './collection';

/** What a review of several ratings covered on screen. It is kept in its edit's `record`, and never sent. */
export interface Seen {
  feedback: Feedback[];
  /** How many more the filter found on pages not loaded, by their stars. */
  unloaded: number[];
  filter: FeedbackQuery;
}

type ReviewEdit = Edit<'createReview' | 'deleteReview'>;

const isReview = (edit: Edit): edit is ReviewEdit =>
  edit.route === 'createReview' || edit.route === 'deleteReview';

const seenBy = ({record}: {record: unknown}): Seen =>
  (record as {seen: Seen}).seen;

function changesOf(
  edit: Edit,
  held: readonly Feedback[] = [],
): Required<Change<Feedback>>[] {
  if (edit.route === 'updateFeedback') {
    const fields = {
      ...fieldsOf(edit),
      ...(edit.args.reasons && {reasonsFrom: 'owner' as const}),
      ...(edit.args.reviewed !== undefined && {reviewId: null}),
    };
    const seen = edit.record;
    return [
      {id: seen.id, seen, to: item => versioned({...item, ...fields}, edit)},
    ];
  }
  if (!isReview(edit)) return [];
  const reviewId = edit.args.id;
  const marked = (item: Feedback): Feedback => ({
    ...item,
    reviewed: true,
    reviewId,
  });
  const to = (item: Feedback): Feedback => {
    if (edit.route === 'createReview')
      return reviewMarks(edit.args, item) ? marked(item) : item;
    return item.reviewId === reviewId
      ? {...item, reviewed: false, reviewId: null}
      : item;
  };
  const {feedback} = seenBy(edit);
  return [
    ...(edit.route === 'createReview' ? feedback : feedback.map(marked)),
    ...held.filter(item => to(item) !== item),
  ].map(seen => ({id: seen.id, seen, to}));
}

/** How many more or fewer ratings of 1 to 5 stars a query finds after an edit. */
function spreadChange(edit: Edit, query: FeedbackQuery): number[] {
  const found = (item: Feedback | null): number =>
    Number(!!item && matchesFeedback(item, query));
  const changes = changesOf(edit);
  return [1, 2, 3, 4, 5].map(stars =>
    changes
      .filter(({seen}) => seen.rating === stars)
      .reduce(
        (sum, {seen, to}) => sum + found(to(seen)) - found(seen),
        unloadedChange(edit, query, stars),
      ),
  );
}

/** Ratings that were never loaded are counted where the query is sure to hold them all. */
function unloadedChange(
  edit: Edit,
  query: FeedbackQuery,
  stars: number,
): number {
  const {reviewed, rating: _rating, negative: _negative, ...others} = query;
  if (!isReview(edit) || reviewed === undefined || !matchesStars(query, stars))
    return 0;
  const {filter, unloaded} = seenBy(edit);
  if (!sameValue({...filter, ...others}, filter)) return 0;
  const joins = reviewed === (edit.route === 'createReview');
  return (joins ? 1 : -1) * (unloaded[stars - 1] ?? 0);
}

function recounted<C extends ReasonCounts>(
  counts: C,
  edit: Edit,
  whose: FeedbackQuery,
): C {
  if (edit.route !== 'updateFeedback' || !edit.args.reasons) return counts;
  const {record} = edit;
  if (!matchesFeedback(record, {...whose, from: counts.from, to: counts.to}))
    return counts;
  const reasons = {...counts.reasons};
  for (const reason of filedUnder(record))
    reasons[reason] = Math.max(0, reasons[reason] - 1);
  for (const reason of filedUnder({...record, reasons: edit.args.reasons}))
    reasons[reason]++;
  return {...counts, reasons};
}

/** Whether another device has not given a field some third value. */
const isUndisputed = <T>(mine: T | undefined, seen: T, theirs: T): boolean =>
  mine === undefined || sameValue(theirs, mine) || sameValue(theirs, seen);

const reviewing: Area = {
  overlays: {
    getDashboard(dashboard, edit) {
      const before = dashboard.newNegativeFeedbackCount;
      const count = spreadChange(edit, {
        negative: true,
        reviewed: false,
      }).reduce((a, b) => a + b, before);
      return count === before
        ? dashboard
        : {...dashboard, newNegativeFeedbackCount: Math.max(0, count)};
    },
    getRatingsReport(summary, edit, {args: {shopId: _, ...query}}) {
      const change = spreadChange(edit, query);
      if (!change.some(Boolean)) return summary;
      const spread = summary.spread.map((count, i) =>
        Math.max(0, count + (change[i] ?? 0)),
      );
      return {...summary, ...ratingsOf(spread)};
    },
    getReasonsReport(report, edit, {args}) {
      const before = recounted(report.before, edit, args);
      return before === report.before
        ? recounted(report, edit, args)
        : {...report, before};
    },
  },
  rules: {
    updateFeedback: {
      // The owner chooses only between two notes or two choices of reasons, or where the customer has said more.
      mergesWith: ({args, record}, current) =>
        isUndisputed(args.note, record.note, current.note) &&
        (current.reasonsFrom !== 'owner' ||
          isUndisputed(args.reasons, record.reasons, current.reasons)) &&
        !(
          args.reviewed &&
          !current.reviewed &&
          hasNewComplaint(record, current)
        ),
    },
    createReview: {
      prepare(edit) {
        const {seen, ...args} = edit.args as typeof edit.args & {seen: Seen};
        return {...edit, args, record: {seen} as never};
      },
    },
  },
};

export const feedbackAreas: Area[] = [
  reviewing,
  collection({
    list: 'listFeedback',
    get: 'getFeedback',
    changes: (edit, _around, held): Change<Feedback>[] => changesOf(edit, held),
    matches: matchesFeedback,
    order: (a, b) =>
      ascending(b.createdAt, a.createdAt) || ascending(b.id, a.id),
  }),
];
