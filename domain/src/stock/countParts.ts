import {groupBy} from '../lists';
import {sumBy, toMilli} from '../numbers/fixed';
import type {Milli} from '../numbers/fixed';
import type {
  CountLine,
  CountLineInput,
  CountPart,
  StorageArea,
} from '../records/counts';

/** A storage area, as far as counting one of its items goes. */
export type Keeper = Pick<CountPart, 'areaId' | 'serving'>;

/** A figure that was counted, when, and what the books held then. */
export type Found = NonNullable<CountPart['found']>;
type CountedPart = CountPart & {found: Found};

const isCounted = (part: CountPart): part is CountedPart => part.found !== null;
const timeOf = ({found}: CountedPart): number => Date.parse(found.countedAt);

/** The areas that keep each item. */
export function keepersByItem(
  areas: readonly StorageArea[],
): Map<string, Keeper[]> {
  return groupBy(
    areas.flatMap(({id: areaId, serving, itemIds}) =>
      itemIds.map(itemId => ({itemId, areaId, serving})),
    ),
    ({itemId}) => itemId,
  );
}

/** Whether an item has been counted anywhere. */
export const hasFigure = ({counted, parts}: CountLine): boolean =>
  counted !== null || parts !== undefined;

/** A line's figure in an area. A line that is not split has the one figure everywhere. */
export function foundIn(
  line: CountLine | undefined,
  areaId?: string,
): Found | undefined {
  if (areaId && line?.parts)
    return line.parts.find(part => part.areaId === areaId)?.found ?? undefined;
  if (!line?.countedAt || line.counted === null) return undefined;
  const {counted, countedAt, expected} = line;
  return {counted, countedAt, expected};
}

/** A line as it would be typed: one figure for each of its areas, or one for the whole. */
export const figuresOf = (line: CountLine): CountLineInput[] =>
  line.parts?.map(({areaId, found}) => ({
    itemId: line.itemId,
    areaId,
    counted: found?.counted ?? null,
  })) ?? [line];

/** A part for each area that keeps an item, and for any other in which it was counted. */
export const partsOver = (
  keepers: readonly Keeper[],
  parts: readonly CountPart[],
): CountPart[] => [
  ...keepers.map(({areaId, serving}) => ({
    areaId,
    serving,
    found: parts.find(part => part.areaId === areaId)?.found ?? null,
  })),
  ...parts.filter(
    ({areaId, found}) => found && !keepers.some(one => one.areaId === areaId),
  ),
];

/**
 * The parts that must be counted before an item's can be summed: those not counted yet, or else
 * those counted before more stock came in, since nobody can tell which area that went to.
 */
export function awaitedParts(parts: readonly CountPart[]): CountPart[] {
  if (!parts.every(isCounted)) return parts.filter(part => !part.found);
  return parts.filter(part =>
    parts.some(
      later =>
        timeOf(later) > timeOf(part) &&
        later.found.expected > part.found.expected,
    ),
  );
}

/**
 * An item's total, and the part at whose moment the shop held that total. Sales between two counts
 * leave a reserve as it was, so that is the area served from. Where several are, or none is, it is
 * the one at which the books come nearest.
 */
export function sumOfParts(
  parts: readonly CountPart[],
): {counted: Milli; dating: CountedPart} | undefined {
  if (!parts.every(isCounted) || awaitedParts(parts).length > 0) return;
  const counted = sumBy(parts, ({found}) => toMilli(found.counted));
  const gap = ({found}: CountedPart): number =>
    Math.abs(counted - toMilli(found.expected));
  const [dating] = [...parts].sort(
    (a, b) =>
      Number(b.serving) - Number(a.serving) ||
      gap(a) - gap(b) ||
      timeOf(b) - timeOf(a),
  );
  return dating && {counted, dating};
}
