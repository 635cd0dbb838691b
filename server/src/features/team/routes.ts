import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {baristasReport} from './report';
import {takeShifts} from './shiftFeed';
import {getShift, listShifts} from './shifts';
import {
  allStaff,
  createStaff,
  getStaff,
  listStaff,
  toStaff,
  updateStaff,
} from './staff';

export const teamHandlers = {
  listStaff: call => readShop(call, scope => listStaff(scope, call.query)),
  getStaff: call => readShop(call, scope => getStaff(scope, call.params.id)),
  createStaff: call => writeShop(call, scope => createStaff(scope, call.body)),
  updateStaff: call =>
    writeShop(call, scope => updateStaff(scope, call.params.id, call.body)),
  listShifts: call => readShop(call, scope => listShifts(scope, call.query)),
  getShift: call => readShop(call, scope => getShift(scope, call.params.id)),
  getBaristasReport: call =>
    readShop(call, scope => baristasReport(scope, call.query)),
  getServiceStaff: call =>
    readShop(call, async scope => ({
      items: [...(await allStaff(scope)).values()]
        .filter(row => row.active)
        .map(row => toStaff(scope, row)),
      nextCursor: null,
    })),
  sendShifts: call =>
    writeShop(call, scope => takeShifts(scope, call.body.shifts)),
} satisfies Partial<Handlers>;
