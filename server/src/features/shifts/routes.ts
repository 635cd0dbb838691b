import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {takeShifts} from './feed';
import {getShift, listShifts} from './shifts';

export const shiftHandlers = {
  listShifts: call => readShop(call, scope => listShifts(scope, call.query)),
  getShift: call => readShop(call, scope => getShift(scope, call.params.id)),
  sendShifts: call =>
    writeShop(call, scope => takeShifts(scope, call.body.shifts)),
} satisfies Partial<Handlers>;
