import {localDate, mergeShift, shiftInput} from '@coffee/domain';
import type {FeedResult, ShiftState} from '@coffee/domain';
import {Intake} from '../../books/feed/intake';
import {findNamed, unknownStaff} from '../../books/feed/matches';
import {storeShifts} from '../../books/sales/storeShifts';
import type {ShiftRow} from '../../db/tables';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

const FACTS = [
  'staffId',
  'openedAt',
  'closedAt',
  'cashOpen',
  'cashClose',
  'cashDropped',
] as const;

const toShiftState = (row?: ShiftRow): ShiftState | undefined =>
  row && {...row, staffId: row.sentStaffId};

function toShiftRow(
  {shop}: ShopScope,
  shift: ShiftState,
  stored: ShiftRow | undefined,
): ShiftRow {
  const before = toShiftState(stored);
  const isAsChecked = FACTS.every(fact => shift[fact] === before?.[fact]);
  return {
    ...shift,
    shop: shop.key,
    sentStaffId: shift.staffId,
    day:
      stored?.openedAt === shift.openedAt
        ? stored.day
        : localDate(shift.openedAt, shop.timeZone),
    endedAt: null,
    checked: stored && isAsChecked ? stored.checked : 0,
    version: stored?.version ?? 0,
  };
}

/** Takes in the service's shifts, whether or not their orders have arrived. */
export async function takeShifts(
  scope: ShopScope,
  sent: readonly unknown[],
  beside?: object,
): Promise<FeedResult> {
  const intake = new Intake(scope, 'shifts', shiftInput, sent, beside);
  const {records} = intake;
  const stored = await findRows(
    scope,
    'shifts',
    records.map(({id}) => id),
  );
  const staff = await findNamed(
    scope,
    'staff',
    records.map(({staffId}) => staffId),
  );
  const changed = new Map<string, ShiftState>();
  intake.each((input, reading) => {
    const before = changed.get(input.id) ?? toShiftState(stored.get(input.id));
    const shift = mergeShift(before, input, reading);
    if (shift.staffId === input.staffId && !staff.has(input.staffId))
      reading.warn(unknownStaff(input.staffId));
    if (shift !== before) changed.set(shift.id, shift);
  });
  await storeShifts(
    scope,
    [...changed].map(([id, shift]) => ({
      row: toShiftRow(scope, shift, stored.get(id)),
      before: stored.get(id),
    })),
  );
  return intake.finish();
}
