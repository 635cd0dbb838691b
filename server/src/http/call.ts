import {HEADERS, MOST_PENDING_KEYS} from '@coffee/domain';
import type {
  BodyOf,
  ParamsOf,
  QueryOf,
  ReplyOf,
  RouteName,
  RouteSpec,
} from '@coffee/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Db} from '../db/database';
import {checkEdit} from '../scope/named';
import {changeShop, viewShop} from '../scope/shop';
import type {ShopScope, WriteScope} from '../scope/shop';
import type {Services} from '../services';
import {appliedKeys, once} from './idempotency';

/** Who is calling. A field that does not apply to the route is empty. */
export interface Caller {
  ownerId: string;
  sessionId: string;
  shopId: string;
  serviceKeyId: string;
}

export interface BaseCall extends Caller {
  services: Services;
  route: RouteSpec;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Call<N extends RouteName> extends BaseCall {
  params: ParamsOf<N>;
  query: QueryOf<N>;
  body: BodyOf<N>;
}

export type Handler<N extends RouteName> = (
  call: Call<N>,
) => Promise<ReplyOf<N>>;
export type Handlers = {[N in RouteName]: Handler<N>};

export function readShop<T>(
  call: BaseCall,
  work: (scope: ShopScope) => Promise<T>,
): Promise<T> {
  return viewShop(call.services, call, async scope => {
    const pending = call.request.headers[HEADERS.pendingKeys];
    call.reply.header(HEADERS.revision, scope.shop.revision);
    if (typeof pending === 'string' && call.sessionId) {
      const keys = pending.split(',', MOST_PENDING_KEYS).map(key => key.trim());
      const applied = await appliedKeys(scope.db, call.ownerId, keys);
      call.reply.header(HEADERS.appliedKeys, applied.join(','));
    }
    return work(scope);
  });
}

/** A write to the shop that honours `Idempotency-Key` and announces the route's topics. */
export const writeShop = <T>(
  call: BaseCall,
  work: (scope: WriteScope) => Promise<T>,
): Promise<T> =>
  changeShop(call.services, call, call.route.topics ?? [], scope =>
    once(scope.db, call, scope.shop.revision, async () => {
      await checkEdit(scope, call.route.edit, call.request.body);
      return work(scope);
    }),
  );

/** A write outside any shop. Touching the owner's row makes such writes take turns. */
export const writeAccount = <T>(
  call: BaseCall,
  work: (db: Db) => Promise<T>,
): Promise<T> =>
  call.services.database.write(async db => {
    await db
      .updateTable('owners')
      .set(eb => ({name: eb.ref('name')}))
      .where('id', '=', call.ownerId)
      .execute();
    return once(db, call, null, () => work(db));
  });
