import {
  fromMilli,
  heldAtCount,
  hasFigure,
  holdingOf,
  lineOfParts,
  recountLine,
  searchKey,
  summarizeCount,
  toIso,
} from '@coffee/domain';
import type {CountLine, Count, Projection, StorageArea} from '@coffee/domain';
import type {Area, Surroundings} from '../area';
import {editSpecOf, fieldsOf, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  newRecord,
  patched,
  removed,
  versioned,
  type Change,
} from './collection';
import {isCountEdit} from './counts';
import {linesAfter, type CountEdit} from './countLines';
import {ledgersAfter, touchesStock} from './ledger';

/** Moves the totals by what changed, since a listed count may come without its lines. */
function withLines(
  count: Count,
  before: readonly CountLine[],
  lines: CountLine[],
): Count {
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
function withActiveItems(draft: Count, {items, keepers}: Surroundings): Count {
  if (items().size === 0 || draft.lines.length < draft.itemCount) return draft;
  const counted = new Map(
    draft.lines.filter(hasFigure).map(line => [line.itemId, line]),
  );
  const lines = [...items().values()].flatMap(item => {
    const line = counted.get(item.id);
    if (line ? !line.parts : item.archived) return line ?? [];
    const areas = keepers().get(item.id) ?? [];
    return lineOfParts(item.id, holdingOf(item), areas, line?.parts ?? []);
  });
  return withLines(draft, draft.lines, lines);
}

/** A move from before a line was counted changes what that line expected. */
function restated(
  line: CountLine,
  count: Count,
  ledger: Projection,
): CountLine {
  if (line.parts && count.status === 'draft') {
    const parts = line.parts.map(({found, ...part}) => {
      const held = found && heldAtCount(ledger, count, {...line, ...found});
      const expected = held ? {expected: fromMilli(held.balance)} : {};
      return {...part, found: found && {...found, ...expected}};
    });
    return lineOfParts(line.itemId, ledger.held, parts, parts);
  }
  const held = line.countedAt !== null && heldAtCount(ledger, count, line);
  const next = held ? recountLine(line, held) : line;
  return next.expected === line.expected && next.value === line.value
    ? line
    : {...line, ...next};
}

const bearsOnCounts = (edit: Edit): boolean =>
  touchesStock(edit) || editSpecOf(edit).record === 'area';

function withMoves(
  count: Count,
  edits: readonly Edit[],
  around: Surroundings,
): Count {
  const isDraft = count.status === 'draft';
  if (!edits.some(bearsOnCounts) || (!isDraft && count.lines.length === 0))
    return count;
  const ledgers = ledgersAfter(edits, around.shop);
  let {corrected} = count;
  const lines = count.lines.map(line => {
    const ledger = ledgers.get(line.itemId);
    const next = ledger ? restated(line, count, ledger) : line;
    corrected ||= !isDraft && next.expected !== line.expected;
    return next;
  });
  const next = lines.every((line, index) => line === count.lines[index])
    ? count
    : {...withLines(count, count.lines, lines), corrected};
  return isDraft ? withActiveItems(next, around) : next;
}

function edited(count: Count, edit: CountEdit | Edit<'correctCount'>): Count {
  const before = count.lines.length ? count.lines : (edit.record?.lines ?? []);
  const next = versioned(
    withLines(count, before, linesAfter(before, edit)),
    edit,
  );
  return edit.route === 'finishCount'
    ? {...next, status: 'completed', finishedAt: toIso(edit.at)}
    : next;
}

function changes(edit: Edit, around: Surroundings): Change<Count>[] {
  if (edit.route === 'discardCount') return [removed(edit.args.id)];
  if (edit.route === 'startCount') {
    const empty: Count = {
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
  if (!isCountEdit(edit) && edit.route !== 'correctCount') return [];
  const seen = edit.route === 'finishCount' ? edit.record : undefined;
  return [{id: edit.args.id, seen, to: count => edited(count, edit)}];
}

const sheets: Area = {
  projections: {
    getCount: withMoves,
    listCounts(page, edits, around) {
      const items = page.items.map(count => withMoves(count, edits, around));
      return items.every((count, index) => count === page.items[index])
        ? page
        : {...page, items};
    },
  },
  overlays: {
    getRecentCounts(recent, edit) {
      if (!isCountEdit(edit) && edit.route !== 'discardCount') return recent;
      const countId = edit.args.id;
      const touched =
        isCountEdit(edit) && new Set(edit.args.lines?.map(line => line.itemId));
      const typed =
        touched &&
        linesAfter(edit.record?.lines ?? [], edit as CountEdit).filter(line =>
          touched.has(line.itemId),
        );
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
};

function storageChanges(edit: Edit): Change<StorageArea>[] {
  if (edit.route === 'updateStorageArea') return [patched(edit)];
  if (edit.route === 'deleteStorageArea') return [removed(edit.args.id)];
  if (edit.route !== 'createStorageArea') return [];
  return [added({...newRecord(edit), ...fieldsOf(edit)})];
}

export const countAreas: Area[] = [
  sheets,
  collection({
    list: 'listStorageAreas',
    get: 'getStorageArea',
    changes: storageChanges,
    order: (a, b) => ascending(searchKey(a.name), searchKey(b.name)),
  }),
  collection({
    list: 'listCounts',
    get: 'getCount',
    changes,
    matches: ({status}, args) => status === (args.status ?? status),
    order: (a, b) => ascending(b.startedAt, a.startedAt),
    isWhole: count => count.lines.length >= count.itemCount,
  }),
];
