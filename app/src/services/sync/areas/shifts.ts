import {cashDifference, sumBy} from '@coffee/domain';
import type {Shift, Transaction} from '@coffee/domain';
import type {Area} from '../area';
import type {Edit} from '../edit';
import {
  ascending,
  collection,
  inRange,
  patched,
  type Change,
} from './collection';
import {differenceMadeBy} from './documents';

type Paid = Pick<Transaction, 'amount' | 'shiftId'>;

/** What an edit pays from the tills of some shifts, or gives back to them. */
function tillChanges(edit: Edit, shifts: readonly Shift[]): Change<Shift>[] {
  const {before, after} = differenceMadeBy(edit).money;
  return shifts.flatMap(shift => {
    const paidBy = (side: Paid[]): number =>
      sumBy(side, ({shiftId, amount}) => (shiftId === shift.id ? amount : 0));
    const more = paidBy(after) - paidBy(before);
    if (more === 0) return [];
    const till = {...shift, cashPaidOut: shift.cashPaidOut + more};
    return {
      id: shift.id,
      to: () => ({
        ...till,
        cashDifference: cashDifference(till),
        checked: false,
      }),
    };
  });
}

export const shiftAreas: Area[] = [
  collection({
    list: 'listShifts',
    get: 'getShift',
    changes: (edit, _, held: readonly Shift[]) =>
      edit.route === 'updateShift' ? [patched(edit)] : tillChanges(edit, held),
    matches: ({staffId, date}, args) =>
      staffId === (args.staffId ?? staffId) && inRange(date, args),
    order: (a, b) => ascending(b.openedAt, a.openedAt),
  }),
];
