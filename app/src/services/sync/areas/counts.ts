import {
  addQuantities,
  summarizeCount,
  toIso,
  uncountedLine,
  type CountLine,
  type InventorySession,
} from '@coffee/domain';
import type {Area, EditRules, Surroundings} from '../area';
import {withArgs, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  newRecord,
  removed,
  versioned,
  type Change,
} from './collection';
import {countLine, isBefore, linesAfter, movesOf} from './effects';
import type {CountEdit} from './effects';
import {touchesStock} from './stock';

export const isCountEdit = (edit: Edit): edit is CountEdit =>
  ['startCount', 'updateCount', 'finishCount'].includes(edit.route);

const isCounted = (line: CountLine): boolean => line.counted !== null;

/** Moves the totals by what changed, since a listed count may come without its lines. */
function withLines(
  count: InventorySession,
  before: readonly CountLine[],
  lines: CountLine[],
): InventorySession {
  const [old, next] = [summarizeCount(before), summarizeCount(lines)];
  const listedBare = count.lines.length === 0 && count.itemCount > 0;
  return {
    ...count,
    lines: listedBare ? [] : lines,
    itemCount: count.itemCount + next.itemCount - old.itemCount,
    countedCount: count.countedCount + next.countedCount - old.countedCount,
    variance: count.variance + next.variance - old.variance,
  };
}

/** A draft lists every active item, and expects its present balance until it is counted. */
function withActiveItems(
  draft: InventorySession,
  {items}: Surroundings,
): InventorySession {
  if (items().size === 0 || draft.lines.length < draft.itemCount) return draft;
  const counted = new Map(
    draft.lines.filter(isCounted).map(line => [line.itemId, line]),
  );
  const lines = [...items().values()].flatMap(
    ({id: itemId, archived, balance: expected}) =>
      counted.get(itemId) ?? (archived ? [] : uncountedLine(itemId, expected)),
  );
  return withLines(draft, draft.lines, lines);
}

/** A movement from before a line was counted changes what that line expected. */
function withLateEntries(
  count: InventorySession,
  edit: Edit,
): InventorySession {
  const moves = edit.route === 'finishCount' ? [] : movesOf(edit);
  const lines = count.lines.map(line => {
    const item = edit.items[line.itemId];
    if (!item) return line;
    const late = moves.filter(
      move =>
        move.itemId === line.itemId &&
        isBefore(move, line.countedAt) &&
        (count.status === 'draft'
          ? !isBefore(move, item.lastCountedAt)
          : item.lastCountedAt === line.countedAt),
    );
    if (late.length === 0) return line;
    const expected = addQuantities(line.expected, ...late.map(m => m.qty));
    return countLine({...line, expected}, item.avgCost);
  });
  if (lines.every((line, index) => line === count.lines[index])) return count;
  const corrected = count.status === 'completed';
  return {...withLines(count, count.lines, lines), corrected};
}

function edited(count: InventorySession, edit: CountEdit): InventorySession {
  const before = count.lines.length ? count.lines : (edit.record?.lines ?? []);
  const next = versioned(
    withLines(count, before, linesAfter(before, edit)),
    edit,
  );
  return edit.route === 'finishCount'
    ? {...next, status: 'completed', finishedAt: toIso(edit.at)}
    : next;
}

function changes(
  edit: Edit,
  around: Surroundings,
  held: readonly InventorySession[],
): Change<InventorySession>[] {
  if (edit.route === 'discardCount') return [removed(edit.args.id)];
  if (edit.route === 'startCount') {
    const empty: InventorySession = {
      ...newRecord(edit),
      status: 'draft',
      startedAt: toIso(edit.at),
      finishedAt: null,
      lines: [],
      itemCount: 0,
      countedCount: 0,
      variance: 0,
      corrected: false,
    };
    return [added(edited(withActiveItems(empty, around), edit))];
  }
  if (isCountEdit(edit)) {
    const seen = edit.route === 'finishCount' ? edit.record : undefined;
    return [{id: edit.args.id, seen, to: count => edited(count, edit)}];
  }
  if (!touchesStock(edit)) return [];
  return held.map(({id}) => ({
    id,
    to(count) {
      const next = withLateEntries(count, edit);
      return next.status === 'draft' ? withActiveItems(next, around) : next;
    },
  }));
}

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

/** Of two lines for one item, the later stands. */
export const mergedLines = <T extends {itemId: string}>(
  ...lists: (readonly T[] | undefined)[]
): T[] => [
  ...new Map(
    lists.flatMap(list => list ?? []).map(line => [line.itemId, line]),
  ).values(),
];

/** The items that another device has counted differently since the owner last saw the count. */
export function disputedItems(
  edit: CountEdit,
  current: InventorySession,
): string[] {
  const countsIn = (lines: CountLine[] = []): Map<string, number | null> =>
    new Map(lines.map(line => [line.itemId, line.counted]));
  const seen = countsIn(edit.record?.lines);
  const theirs = countsIn(current.lines);
  return (edit.args.lines ?? [])
    .filter(({itemId, counted}) => {
      const their = theirs.get(itemId) ?? null;
      return their !== counted && their !== (seen.get(itemId) ?? null);
    })
    .map(line => line.itemId);
}

const holdsCounts = (edit: CountEdit): boolean => !!edit.args.lines?.length;
const mergesWith = (edit: CountEdit, current: InventorySession): boolean =>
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

const counting: Area = {
  overlays: {
    getRecentCounts(recent, edit) {
      if (!isCountEdit(edit) && edit.route !== 'discardCount') return recent;
      const countId = edit.args.id;
      const typed = isCountEdit(edit) && linesAfter([], edit);
      const touched = typed && new Set(typed.map(line => line.itemId));
      const kept = recent.lines.filter(
        line =>
          line.countId !== countId || (touched && !touched.has(line.itemId)),
      );
      const fresh = (typed || []).flatMap(({itemId, countedAt, difference}) =>
        countedAt === null || difference === null
          ? []
          : {itemId, countId, countedAt, difference},
      );
      return {lines: [...fresh, ...kept]};
    },
  },
  standIns: {
    // Any date's answer holds the past week, which is what matters most.
    getRecentCounts: {from: 'getRecentCounts', pick: ({data}) => data},
  },
  rules: {
    startCount: {prepare: stamped, isOnlyCopy: holdsCounts},
    updateCount,
    finishCount: {prepare: stamped, mergesWith, isOnlyCopy: holdsCounts},
    discardCount: {
      mergesWith: (edit, current) =>
        current.lines.every(
          ({itemId, counted}) =>
            counted === null ||
            edit.record.lines.some(
              line => line.itemId === itemId && line.counted === counted,
            ),
        ),
    },
  },
};

export const countAreas: Area[] = [
  counting,
  collection({
    list: 'listCounts',
    get: 'getCount',
    changes,
    matches: ({status}, args) => status === (args.status ?? status),
    order: (a, b) => ascending(b.startedAt, a.startedAt),
    isWhole: count => count.lines.length >= count.itemCount,
  }),
];
