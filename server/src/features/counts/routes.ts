import {found} from '../../errors';
import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {findRow} from '../../scope/records';
import {correctCount, finishCount} from './adjust';
import {createArea, deleteArea, getArea, listAreas, updateArea} from './areas';
import {discardCount, startCount, toCount, updateCount} from './counts';
import {listCounts, recentCounts} from './queries';

export const countHandlers = {
  listCounts: call => readShop(call, scope => listCounts(scope, call.query)),
  getCount: call =>
    readShop(call, async scope =>
      toCount(
        scope,
        found(await findRow(scope, 'counts', call.params.id), 'count'),
      ),
    ),
  startCount: call => writeShop(call, scope => startCount(scope, call.body)),
  updateCount: call =>
    writeShop(call, scope => updateCount(scope, call.params.id, call.body)),
  finishCount: call =>
    writeShop(call, scope => finishCount(scope, call.params.id, call.body)),
  correctCount: call =>
    writeShop(call, scope => correctCount(scope, call.params.id, call.body)),
  discardCount: call =>
    writeShop(call, scope =>
      discardCount(scope, call.params.id, call.query.version),
    ),
  getRecentCounts: call =>
    readShop(call, async scope => ({
      lines: await recentCounts(scope, call.query.date),
    })),
  listStorageAreas: call =>
    readShop(call, scope => listAreas(scope, call.query)),
  getStorageArea: call =>
    readShop(call, scope => getArea(scope, call.params.id)),
  createStorageArea: call =>
    writeShop(call, scope => createArea(scope, call.body)),
  updateStorageArea: call =>
    writeShop(call, scope => updateArea(scope, call.params.id, call.body)),
  deleteStorageArea: call =>
    writeShop(call, scope =>
      deleteArea(scope, call.params.id, call.query.version),
    ),
} satisfies Partial<Handlers>;
