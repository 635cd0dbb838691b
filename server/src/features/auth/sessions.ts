import {randomUUID} from 'node:crypto';
import {DAY} from '@coffee/domain';
import type {AccessClaims, Tokens} from '@coffee/domain';
import {Refusal} from '../../errors';
import type {Services} from '../../services';
import {wasDeleted} from './owners';
import {issueTokens, readAccessToken, readRefreshToken} from './tokens';

/** A sign-in ends after this long without a refresh. */
const IDLE_LIFETIME = 90 * DAY;

const signInAgain = (): Refusal =>
  new Refusal('unauthorized', 'Your sign-in has ended. Sign in again.');

export async function startSession(
  services: Services,
  ownerId: string,
  resetUntil = 0,
): Promise<Tokens> {
  const session = {
    id: randomUUID(),
    ownerId,
    generation: 0,
    received: 0,
    resetUntil,
    expiresAt: services.clock() + IDLE_LIFETIME,
  };
  await services.database.db.insertInto('sessions').values(session).execute();
  return issueTokens(services, session);
}

export async function authenticateOwner(
  services: Services,
  token: string,
): Promise<AccessClaims> {
  const {database} = services;
  const claims = readAccessToken(services, token);
  if (!claims) throw signInAgain();
  const session = await database.read(db =>
    db
      .selectFrom('sessions')
      .select('received')
      .where('id', '=', claims.sid)
      .executeTakeFirst(),
  );
  if (!session && (await database.read(db => wasDeleted(db, claims.sub))))
    throw new Refusal('account_deleted', 'This account has been deleted.');
  if (!session || claims.exp * 1000 <= services.clock()) throw signInAgain();
  if (session.received < claims.gen) {
    // A later request notes it if this one cannot, so that reading works on a full disk.
    await database.db
      .updateTable('sessions')
      .set({received: claims.gen})
      .where('id', '=', claims.sid)
      .where('received', '<', claims.gen)
      .execute()
      .catch(() => {});
  }
  return claims;
}

export async function endSession(
  services: Services,
  token: string,
): Promise<void> {
  const id = readRefreshToken(services, token)?.sessionId;
  if (!id) return;
  await services.database.db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .execute();
  services.events.emit('signedOut', [id]);
}

/**
 * Trades a refresh token for the next. Until the next tokens have been used, the reply
 * may have been lost, so the trade can be repeated. After that, a repeat means that
 * someone has a copy, and the sign-in ends.
 */
export async function refreshSession(
  services: Services,
  token: string,
): Promise<Tokens> {
  const given = readRefreshToken(services, token);
  if (!given) throw signInAgain();
  const now = services.clock();
  const session = await services.database.db
    .updateTable('sessions')
    .set({
      generation: given.generation + 1,
      received: given.generation,
      expiresAt: now + IDLE_LIFETIME,
    })
    .where('id', '=', given.sessionId)
    .where('received', '<=', given.generation)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (session) return issueTokens(services, session);
  await endSession(services, token);
  throw signInAgain();
}
