import {figuresOf, foundIn, spotKey, toIso} from '@coffee/domain';
import type {Count, CountLine, CountLineInput, Spot} from '@coffee/domain';
import type {Area, EditRules} from '../area';
import {withArgs, type Edit} from '../edit';
import type {CountEdit} from './countLines';

export const isCountEdit = (edit: Edit): edit is CountEdit =>
  ['startCount', 'updateCount', 'finishCount'].includes(edit.route);

function stamped<E extends CountEdit>(edit: E): E {
  const now = toIso(edit.at);
  return withArgs(edit, {
    ...(edit.route === 'startCount' && {startedAt: edit.args.startedAt ?? now}),
    lines: edit.args.lines?.map(line => ({
      ...line,
      countedAt: line.counted === null ? null : (line.countedAt ?? now),
    })),
  });
}

/** Of two lines for one spot, the later stands. They stay in the order typed. */
export function mergedLines<T extends Spot>(
  ...lists: (readonly T[] | undefined)[]
): T[] {
  const merged = new Map<string, T>();
  for (const line of lists.flatMap(list => list ?? [])) {
    merged.delete(spotKey(line));
    merged.set(spotKey(line), line);
  }
  return [...merged.values()];
}

/** Looks up what a count has at a spot. */
function countsIn(lines: CountLine[] = []): (spot: Spot) => number | null {
  const byItem = new Map(lines.map(line => [line.itemId, line]));
  return ({itemId, areaId}) =>
    foundIn(byItem.get(itemId), areaId)?.counted ?? null;
}

/** The lines that another device has counted differently since the owner last saw the count. */
export function disputedLines(
  edit: CountEdit | Edit<'correctCount'>,
  current: Count,
): CountLineInput[] {
  const seen = countsIn(edit.record?.lines);
  const theirs = countsIn(current.lines);
  return (edit.args.lines ?? []).filter(
    line => theirs(line) !== line.counted && theirs(line) !== seen(line),
  );
}

export const disputedItems = (
  ...conflict: Parameters<typeof disputedLines>
): string[] => disputedLines(...conflict).map(line => line.itemId);

const holdsCounts = (edit: CountEdit): boolean => !!edit.args.lines?.length;
const mergesWith = (edit: CountEdit, current: Count): boolean =>
  current.status === 'completed' || disputedItems(edit, current).length === 0;

const updateCount: EditRules<'updateCount'> = {
  mergesWith,
  isOnlyCopy: holdsCounts,
  // A long count saves often, so each save keeps only the lines that it touches.
  prepare(edit) {
    const touched = new Set(edit.args.lines.map(line => line.itemId));
    const lines = edit.record.lines.filter(line => touched.has(line.itemId));
    return {...stamped(edit), record: {...edit.record, lines}};
  },
  foldInto(edit, last) {
    if (last.route !== 'updateCount' && last.route !== 'startCount') return;
    if (last.args.id !== edit.args.id) return;
    const folded = {
      ...withArgs(last, {lines: mergedLines(last.args.lines, edit.args.lines)}),
      items: {...last.items, ...edit.items},
    };
    if (folded.route === 'startCount') return folded;
    const lines = mergedLines(edit.record.lines, folded.record.lines);
    return {...folded, record: {...folded.record, lines}};
  },
};

export const countRules: Area = {
  rules: {
    startCount: {prepare: stamped, isOnlyCopy: holdsCounts},
    updateCount,
    finishCount: {prepare: stamped, mergesWith, isOnlyCopy: holdsCounts},
    correctCount: {
      mergesWith: (edit, current) => disputedItems(edit, current).length === 0,
    },
    discardCount: {
      mergesWith(edit, current) {
        const seen = countsIn(edit.record.lines);
        return current.lines
          .flatMap(figuresOf)
          .every(one => one.counted === null || one.counted === seen(one));
      },
    },
  },
};
