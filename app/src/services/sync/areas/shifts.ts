import type {Area} from '../area';
import {ascending, collection, inRange} from './collection';

export const shiftAreas: Area[] = [
  collection({
    list: 'listShifts',
    get: 'getShift',
    changes: () => [],
    matches: ({staffId, date}, args) =>
      staffId === (args.staffId ?? staffId) && inRange(date, args),
    order: (a, b) => ascending(b.openedAt, a.openedAt),
  }),
];
