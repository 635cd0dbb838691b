import {byOpening, DAY, shiftEnd} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {ShiftRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {findNamed} from '../feed/matches';
import {
  reattributeAwaiting,
  reattributeDuring,
  reattributeServedIn,
} from './attribution';
import type {Stretch} from './attribution';
import {unchanged} from './runningTotals';
import type {Change} from './runningTotals';
import {shiftsAround} from './shifts';

/** The time in which a change to a shift may have changed who was on. */
function stretchesOf({row, before}: Change<ShiftRow>, now: number): Stretch[] {
  const endOf = (shift: ShiftRow): number => shift.endedAt ?? now + DAY;
  if (before?.openedAt !== row.openedAt || before.staffId !== row.staffId) {
    const spans = before ? [before, row] : [row];
    return spans.map(shift => ({start: shift.openedAt, end: endOf(shift)}));
  }
  if (before.endedAt === row.endedAt && before.closedAt === row.closedAt)
    return [];
  const ends = [endOf(before), endOf(row)];
  return [{start: Math.min(...ends), end: Math.max(...ends)}];
}

/** Joins stretches that are at most a day apart, so that a run of shifts is read once. */
function joined(stretches: Stretch[]): Stretch[] {
  const runs: Stretch[] = [];
  for (const {start, end} of stretches.sort((a, b) => a.start - b.start)) {
    const last = runs.at(-1);
    if (last && start <= last.end + DAY) last.end = Math.max(last.end, end);
    else runs.push({start, end});
  }
  return runs;
}

/** The changed shifts with their ends, and the neighbours whose ends they move. */
async function withEnds(
  scope: ShopScope,
  changes: readonly Change<ShiftRow>[],
): Promise<Change<ShiftRow>[]> {
  const ids = new Set(changes.map(({row}) => row.id));
  const openings = changes.flatMap(({row, before = row}) => [
    row.openedAt,
    before.openedAt,
  ]);
  const latest = Math.max(...openings);
  const around = await shiftsAround(scope, openings);
  const timeline = [
    ...around.filter(row => !ids.has(row.id)).map(unchanged),
    ...changes,
  ].sort((a, b) => byOpening(a.row, b.row));
  return timeline.flatMap(({row, before}, i) => {
    const endedAt = shiftEnd(row, timeline[i + 1]?.row);
    // A later neighbour is read only for its opening: its own follower lies beyond.
    const isMoved =
      row.openedAt <= latest &&
      row.closedAt === null &&
      endedAt !== row.endedAt;
    return ids.has(row.id) || isMoved ? {row: {...row, endedAt}, before} : [];
  });
}

/** The one way in which shifts are stored: with their orders, refunds and ratings brought into line. */
export async function storeShifts(
  scope: ShopScope,
  sent: readonly Change<ShiftRow>[],
): Promise<void> {
  const ended = await withEnds(scope, sent);
  const staff = await findNamed(
    scope,
    'staff',
    ended.map(({row}) => row.sentStaffId),
  );
  const changes = ended.map(({row, before}) => {
    const staffId = staff.get(row.sentStaffId)?.id ?? row.sentStaffId;
    return {row: {...row, staffId, version: row.version + 1}, before};
  });
  await insertRows(
    scope.db,
    'shifts',
    changes.map(({row}) => row),
    {
      key: ['shop', 'id'],
      set: [
        'sentStaffId',
        'staffId',
        'day',
        'openedAt',
        'closedAt',
        'endedAt',
        'cashOpen',
        'cashClose',
        'cashDropped',
        'checked',
        'origins',
        'version',
      ],
    },
  );
  const restaffed = changes
    .filter(({row, before}) => row.staffId !== before?.staffId)
    .map(({row}) => row.id);
  await reattributeServedIn(scope, restaffed);
  await reattributeAwaiting(scope, restaffed);
  const stretches = changes.flatMap(change => stretchesOf(change, scope.now));
  for (const stretch of joined(stretches))
    await reattributeDuring(scope, stretch);
}
