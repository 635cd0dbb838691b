import type {Count} from '@coffee/domain';
import type {EditRoute} from '../../../services/api/routes';
import {specOf} from '../../../services/api/routes';
import {disputedItems} from '../../../services/sync/areas/counts';
import {fieldsOf, isDelete, type Edit} from '../../../services/sync/edit';
import {setsCounts} from '../../../services/sync/resolutions';
import {sameValue} from '../../../utils/sameValue';
import {countWordings} from './counts';
import {deliveryWordings} from './deliveries';
import {feedbackWordings} from './feedback';
import {menuWordings} from './menu';
import {moneyWordings} from './money';
import {orderingWordings} from './ordering';
import {shiftWordings} from './shifts';
import {shopWordings} from './shops';
import {stockWordings} from './stock';
import {teamWordings} from './team';
import {
  NONE,
  type Fact,
  type Wording,
  type Wordings,
  type Words,
} from './words';

const WORDINGS: Wordings = {
  ...shopWordings,
  ...moneyWordings,
  ...stockWordings,
  ...orderingWordings,
  ...menuWordings,
  ...teamWordings,
  ...shiftWordings,
  ...feedbackWordings,
  ...deliveryWordings,
  ...countWordings,
};

export const wordingOf = ({route}: Edit): Wording<EditRoute> =>
  (WORDINGS[route] as Wording<EditRoute> | undefined) ?? {
    icon: 'edit',
    action: specOf(route).summary,
    subject: () => '',
  };

/** A record with the edit's fields on it. */
const withEdit = (record: unknown, edit: Edit): never =>
  ({...(record as object), ...fieldsOf(edit)}) as never;

export const subjectOf = (edit: Edit, words: Words): string =>
  wordingOf(edit).subject(withEdit(edit.record, edit), words, edit);

/** What the owner entered. */
export const factsOf = (edit: Edit, words: Words): Fact[] =>
  isDelete(edit)
    ? []
    : (wordingOf(edit).facts?.(withEdit(edit.record, edit), words) ?? []);

export interface Comparison {
  label: string;
  mine: Fact;
  theirs: Fact;
  differs: boolean;
}

/** The two versions of a conflict, field by field. For a deletion, mine is the record as it was seen. */
export function compare(edit: Edit, words: Words): Comparison[] {
  const current = edit.problem?.current;
  const facts = (record: unknown): Fact[] =>
    wordingOf(edit).facts?.(record as never, words) ?? [];
  const disputed =
    setsCounts(edit) &&
    disputedItems(edit, current as Count).map(words.itemName);
  const mine = facts(isDelete(edit) ? edit.record : withEdit(current, edit));
  const theirs = facts(current);
  const labels = disputed || [...mine, ...theirs].map(fact => fact.label);
  return [...new Set(labels)].map(label => {
    const side = (all: Fact[]): Fact => {
      const some = all.filter(fact => fact.label === label);
      const text = some.map(fact => fact.text).join('\n') || NONE;
      return {label, text, photoUrl: some[0]?.photoUrl};
    };
    const sides = {mine: side(mine), theirs: side(theirs)};
    return {label, ...sides, differs: !sameValue(sides.mine, sides.theirs)};
  });
}
