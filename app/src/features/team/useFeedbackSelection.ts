import {LIMITS, reviewMarks} from '@coffee/domain';
import type {Feedback, FeedbackQuery, ReviewInput} from '@coffee/domain';
import {useState} from 'react';
import type {Seen} from '../../services/sync/areas/feedback';
import {useRead, useSave, type Paged} from '../../store';
import {plural} from '../../utils/plural';
import {toast} from '../../utils/toast';
import type {Choice} from './components/FeedbackCard';

/** Without `feedbackIds` the owner chose all, and `spread` is of those that there were then. */
type Chosen = Omit<ReviewInput, 'id' | 'filter'> & {spread?: number[]};

export interface Selection {
  active: boolean;
  count: number;
  /** How many "Select all" takes. */
  most: number;
  start: () => void;
  stop: () => void;
  toggleAll: () => void;
  choiceOf: (item: Feedback) => Choice | undefined;
  markReviewed: () => Promise<void>;
}

const NONE: Chosen = {feedbackIds: []};

const toggled = (ids: string[] = [], id: string): string[] =>
  ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];

/** Choosing some of a list's unreviewed ratings, or all, also on pages not loaded, to mark them together. */
export function useFeedbackSelection(
  list: Paged<Feedback>,
  query: FeedbackQuery,
): Selection {
  const save = useSave();
  const [chosen, setChosen] = useState<Chosen>();
  const filter = {...query, reviewed: false};
  const open = (list.data ?? []).filter(item => !item.reviewed);
  const isLong = list.hasNextPage || open.length > LIMITS.recordsAtOnce;
  const all = useRead('getRatingsReport', isLong ? filter : null).data;
  const most = all?.ratingCount ?? open.length;

  const {spread = [], ...input} = {...(chosen ?? NONE), filter};
  const feedback = open.filter(item => reviewMarks(input, item));
  const loaded = open.filter(item =>
    reviewMarks({...input, exceptIds: []}, item),
  );
  const unloaded = spread.map((count, i) =>
    Math.max(0, count - loaded.filter(({rating}) => rating === i + 1).length),
  );
  const count = feedback.length + unloaded.reduce((a, b) => a + b, 0);

  async function markReviewed(): Promise<void> {
    const seen: Seen = {feedback, unloaded, filter};
    const arrivedBy = Math.max(0, ...open.map(item => item.arrival));
    const withSeen = {arrivedBy, ...input, seen};
    const {id, reply} = await save('createReview', withSeen);
    const review = {id, shopId: '', version: 1, count, ...reply, seen};
    setChosen(undefined);
    toast(`${plural(review.count, 'rating')} marked reviewed`, {
      label: 'Undo',
      onPress: () => save('deleteReview', {}, review),
    });
  }

  return {
    active: !!chosen,
    count,
    most,
    markReviewed,
    start: () => setChosen(NONE),
    stop: () => setChosen(undefined),
    toggleAll() {
      if (count >= most) setChosen(NONE);
      else if (all) setChosen({arrivedBy: all.arrivedBy, spread: all.spread});
      else setChosen({feedbackIds: open.map(({id}) => id)});
    },
    choiceOf: item =>
      chosen && {
        checked: feedback.includes(item),
        disabled: !reviewMarks({filter, arrivedBy: chosen.arrivedBy}, item),
        onPress: () =>
          setChosen(now =>
            now?.spread
              ? {...now, exceptIds: toggled(now.exceptIds, item.id)}
              : {feedbackIds: toggled(now?.feedbackIds, item.id)},
          ),
      },
  };
}
