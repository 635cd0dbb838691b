import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {takeShifts} from './feed';
import {getShift, listShifts, updateShift} from './shifts';

export const shiftHandlers = {
  listShifts: call => readShop(call, scope => listShifts(scope, call.query)),
  getShift: call => readShop(call, scope => getShift(scope, call.params.id)),
  updateShift: call =>
    writeShop(call, scope => updateShift(scope, call.params.id, call.body)),
  sendShifts: call => {
    const {shifts, ...beside} = call.body;
    return writeShop(call, scope => takeShifts(scope, shifts, beside));
  },
} satisfies Partial<Handlers>;
