import {nameKey, toIso} from '@coffee/domain';
import {markForScrub, scrubIfMarked} from '../../db/scrub';
import type {OwnerRow} from '../../db/tables';
import {found, invalid} from '../../errors';
import {writeAccount} from '../../http/call';
import type {BaseCall, Handlers} from '../../http/call';
import {clientAddress} from '../../http/clientAddress';
import {deleteOwner, hashPassword} from '../auth/owners';
import {endSessions, replacePassword} from '../auth/passwords';
import {tryPassword} from '../auth/throttle';

async function signedIn(
  call: BaseCall,
): Promise<OwnerRow & {canReset: boolean}> {
  const row = await call.services.database.db
    .selectFrom('sessions')
    .innerJoin('owners', 'owners.id', 'sessions.ownerId')
    .selectAll('owners')
    .select('resetUntil')
    .where('sessions.id', '=', call.sessionId)
    .executeTakeFirst();
  const {resetUntil, ...owner} = found(row, 'account');
  return {...owner, canReset: resetUntil > call.services.clock()};
}

export const accountHandlers = {
  getAccount: async call => {
    const {id, name, email, createdAt, canReset} = await signedIn(call);
    return {
      id,
      authUserId: id,
      name,
      email,
      createdAt: toIso(createdAt),
      canResetPassword: canReset,
    };
  },

  setPassword: async call => {
    const {services, body, ownerId, sessionId} = call;
    const {email, canReset} = await signedIn(call);
    const attempt = {
      email,
      // When a change is sent again, its reply lost, the new password is the current one.
      passwords: [body.currentPassword ?? '', body.password],
      address: clientAddress(call.request),
    };
    if (!canReset && !(await tryPassword(services, attempt))) {
      throw invalid('currentPassword', 'This is not your current password');
    }
    const passwordHash = await hashPassword(body.password);
    const ended = await writeAccount(call, db =>
      replacePassword(db, ownerId, passwordHash, sessionId),
    );
    services.events.emit('signedOut', ended);
    return {ok: true};
  },

  deleteAccount: async call => {
    const {services, body, ownerId} = call;
    const {email} = await signedIn(call);
    const ended = await services.database.write(async db => {
      // Takes the shops' locks before the owner's, as every write to a shop does.
      const shops = await db
        .updateTable('shops')
        .set(eb => ({revision: eb.ref('revision')}))
        .where('ownerId', '=', ownerId)
        .returning('name')
        .execute();
      const names = shops.length > 0 ? shops.map(shop => shop.name) : [email];
      if (!names.map(nameKey).includes(nameKey(body.shopName))) {
        throw invalid(
          'shopName',
          shops.length > 0
            ? 'Type the name of your shop'
            : 'Type your e-mail address',
        );
      }
      const sessions = await endSessions(db, ownerId);
      await deleteOwner(db, ownerId);
      await markForScrub(db);
      return sessions;
    });
    services.events.emit('signedOut', ended);
    await scrubIfMarked(services.database).catch(error =>
      call.request.log.error(error),
    );
    return {ok: true};
  },

  registerPushToken: call =>
    writeAccount(call, async db => {
      const {ownerId, sessionId, body} = call;
      // A device belongs to the owner who signed in on it last.
      await db
        .deleteFrom('pushTokens')
        .where(eb =>
          eb.or([
            eb('sessionId', '=', sessionId),
            eb('token', '=', body.token),
          ]),
        )
        .execute();
      await db
        .insertInto('pushTokens')
        .values({...body, ownerId, sessionId})
        .execute();
      return body;
    }),
} satisfies Partial<Handlers>;
