import type {MixFigures} from '@coffee/domain';

/** Each way to sort, with the figure whose highest value comes first. An unknown margin comes last. */
const RANKS = {
  'Highest sales': row => row.sales,
  'Most sold': row => row.qty,
  'Highest cost': row => row.cost,
  'Most earned': row => row.margin ?? -Infinity,
  'Best margin %': row => row.marginShare ?? -Infinity,
  'Worst margin %': row => -(row.marginShare ?? Infinity),
} satisfies Record<string, (row: MixFigures) => number>;

export type Sort = keyof typeof RANKS;

export const SORTS = (Object.keys(RANKS) as Sort[]).map(sort => ({
  value: sort,
  label: sort,
}));

export const sorted = <Row extends MixFigures>(
  rows: readonly Row[],
  sort: Sort,
): Row[] => [...rows].sort((a, b) => RANKS[sort](b) - RANKS[sort](a) || 0);
