import type {ServiceKey} from '@coffee/domain';
import {mapPage, pageRows} from '../../db/paging';
import {found} from '../../errors';
import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {deleteRow, findRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {createServiceKey, toServiceKey} from './keys';

const getKey = async (scope: ShopScope, id: string): Promise<ServiceKey> =>
  toServiceKey(scope, found(await findRow(scope, 'serviceKeys', id), 'key'));

export const keyHandlers = {
  listServiceKeys: call =>
    readShop(call, async scope => {
      const page = await pageRows(
        scope.db
          .selectFrom('serviceKeys')
          .selectAll()
          .where('shop', '=', scope.shop.key),
        call.query,
        {by: {createdAt: 'int', id: 'text'}, direction: 'desc'},
      );
      return mapPage(page, row => toServiceKey(scope, row));
    }),
  getServiceKey: call => readShop(call, scope => getKey(scope, call.params.id)),
  createServiceKey: async call => {
    // The key stays out of the answer that is kept for repeats.
    let key: string | null = null;
    const record = await writeShop(call, async scope => {
      const created = await createServiceKey(scope, call.body.id);
      key = created.key;
      return {...created, key: null};
    });
    return {...record, key};
  },
  revokeServiceKey: call =>
    writeShop(call, async scope => {
      const key = await getKey(scope, call.params.id);
      await deleteRow(scope, 'serviceKeys', key.id);
      return key;
    }),
} satisfies Partial<Handlers>;
