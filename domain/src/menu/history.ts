import type {Match, Product} from '../records/menu';
import {nameKey} from '../text';
import {isSameUsage, usagesOf} from './recipes';
import type {ProductRecipes, Usage} from './recipes';

/** When an edit takes effect: for sales booked after `seq`, and for earlier ones dated `applyFrom` or later. */
export interface InForce {
  seq: number;
  applyFrom: string | null;
}

/** What a product, one of its sizes or an option used from some moment on. */
export interface RecipeVersion extends InForce {
  /** The product's or the option's. */
  id: string;
  /** A label's `nameKey`, or `NO_SIZE`. */
  size: string;
  usage: Usage;
}

/** All that decides what a sale writes off, now or in the past. Sizes are named by their `nameKey`. */
export interface MenuHistory {
  /** Oldest first. */
  versions: readonly RecipeVersion[];
  matches: readonly Match[];
}

type Sold = ProductRecipes | Usage;
type Size = Product['sizes'][number];

const NOTHING: Usage = {add: [], replace: []};

/** Sizes have no ids. One is renamed if a new label takes its place, with the same price or recipe. */
export function renamedSizes(
  before: Sold,
  after: Sold,
): [was: Size, now: Size][] {
  if ('add' in before || 'add' in after) return [];
  const [had, has] = [usagesOf(before), usagesOf(after)];
  return before.sizes.flatMap((was, index): [Size, Size][] => {
    const now = after.sizes[index];
    if (!now) return [];
    const [from, to] = [nameKey(was.label), nameKey(now.label)];
    const isAlike =
      was.price === now.price ||
      isSameUsage(had.get(from) ?? NOTHING, has.get(to) ?? NOTHING);
    return isAlike && !has.has(from) && !had.has(to) ? [[was, now]] : [];
  });
}

/** Whether an edit of a product or an option changes what its sales write off. */
export function changesUsage(before: Sold, after: Sold): boolean {
  const had = usagesOf(before);
  for (const [was, now] of renamedSizes(before, after))
    had.set(nameKey(now.label), had.get(nameKey(was.label)) ?? NOTHING);
  return [...usagesOf(after)].some(
    ([size, usage]) => !isSameUsage(had.get(size) ?? NOTHING, usage),
  );
}

export const matchKey = ({
  kind,
  productId = '',
  sent,
}: Omit<Match, 'name' | 'to'>): string => `${kind}\0${productId}\0${sent}`;

export const withMatch = (history: MenuHistory, match: Match): MenuHistory => ({
  versions: history.versions,
  matches: [
    ...history.matches.filter(one => matchKey(one) !== matchKey(match)),
    match,
  ],
});

/** The size takes its past with it, and its old label goes on meaning it. */
function withRenamedSize(
  {versions, matches}: MenuHistory,
  productId: string,
  [was, now]: [Size, Size],
): MenuHistory {
  const [sent, to] = [nameKey(was.label), nameKey(now.label)];
  const isOf = (size: string, one: RecipeVersion): boolean =>
    one.id === productId && one.size === size;
  // A label that was on the menu before has a past of its own.
  if (versions.some(one => isOf(to, one))) return {versions, matches};
  return withMatch(
    {
      versions: versions.map(one =>
        isOf(sent, one) ? {...one, size: to} : one,
      ),
      matches: matches.flatMap(one => {
        if (one.productId !== productId) return one;
        if (one.sent === to && one.to === sent) return [];
        return one.to === sent ? {...one, to} : one;
      }),
    },
    {kind: 'size', productId, sent, name: was.label, to},
  );
}

export interface MenuEdit extends InForce {
  id: string;
  /** Missing for a new product or option. */
  before?: Sold;
  after: Sold;
  /** Whether recipes that have not changed are put in force as well. */
  whole?: boolean;
}

/** The history once a product or an option has been saved. What leaves the menu keeps its last recipe. */
export function withEdit(
  history: MenuHistory,
  {id, after, before = after, seq, applyFrom, whole}: MenuEdit,
): MenuHistory {
  const {versions, matches} = renamedSizes(before, after).reduce(
    (renamed, sizes) => withRenamedSize(renamed, id, sizes),
    history,
  );
  const latest = new Map(
    versions.filter(one => one.id === id).map(one => [one.size, one.usage]),
  );
  const added = [...usagesOf(after)].flatMap(([size, usage]) => {
    const last = latest.get(size);
    return last && !whole && isSameUsage(last, usage)
      ? []
      : {id, size, seq, applyFrom, usage};
  });
  return {versions: [...versions, ...added], matches};
}
