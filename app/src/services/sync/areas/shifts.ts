import type {Area} from '../area';
import {ascending, collection, inRange, patched} from './collection';

export const shiftAreas: Area[] = [
  collection({
    list: 'listShifts',
    get: 'getShift',
    changes: edit => (edit.route === 'updateShift' ? [patched(edit)] : []),
    matches: ({staffId, date}, args) =>
      staffId === (args.staffId ?? staffId) && inRange(date, args),
    order: (a, b) => ascending(b.openedAt, a.openedAt),
  }),
];
