import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {
  allStaff,
  createStaff,
  getStaff,
  listStaff,
  toStaff,
  updateStaff,
} from './staff';

export const staffHandlers = {
  listStaff: call => readShop(call, scope => listStaff(scope, call.query)),
  getStaff: call => readShop(call, scope => getStaff(scope, call.params.id)),
  createStaff: call => writeShop(call, scope => createStaff(scope, call.body)),
  updateStaff: call =>
    writeShop(call, scope => updateStaff(scope, call.params.id, call.body)),
  getServiceStaff: call =>
    readShop(call, async scope => ({
      items: [...(await allStaff(scope)).values()]
        .filter(row => row.active)
        .map(row => toStaff(scope, row)),
      nextCursor: null,
    })),
} satisfies Partial<Handlers>;
