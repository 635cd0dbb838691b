import {
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type {AccessClaims, Tokens} from '@coffee/domain';
import {createSigner, createVerifier} from 'fast-jwt';
import {LRUCache} from 'lru-cache';
import type {Db} from '../../db/database';
import type {SessionRow} from '../../db/tables';
import type {Services} from '../../services';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** How a random token is stored. */
export const digest = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export async function loadSecret(db: Db): Promise<string> {
  await db
    .insertInto('meta')
    .values({name: 'secret', value: randomToken()})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const {value} = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', 'secret')
    .executeTakeFirstOrThrow();
  return value;
}

/** `gen` is the generation of the refresh token that came with it. */
export type Claims = AccessClaims & {gen: number};

const verifiers = new LRUCache<string, (token: string) => Claims>({
  max: 4,
  // Expiry is checked against the injected clock instead.
  memoMethod: key =>
    createVerifier({key, algorithms: ['HS256'], ignoreExpiration: true}),
});

function refreshToken(
  secret: string,
  sessionId: string,
  generation: number,
): string {
  const name = `${sessionId}~${generation}`;
  return `${name}~${createHmac('sha256', secret).update(name).digest('base64url')}`;
}

export function issueTokens(
  {secret, clock, settings}: Services,
  {id, ownerId, generation}: SessionRow,
): Tokens {
  const seconds = clock() / 1000;
  return {
    accessToken: createSigner({key: secret, algorithm: 'HS256'})({
      sub: ownerId,
      sid: id,
      gen: generation,
      iat: Math.floor(seconds),
      exp: Math.ceil(seconds) + settings.ACCESS_TOKEN_SECONDS,
    }),
    refreshToken: refreshToken(secret, id, generation),
  };
}

/** The claims of a token that this server issued, even one that has run out. */
export function readAccessToken(
  {secret}: Services,
  token: string,
): Claims | null {
  try {
    return verifiers.memo(secret)(token);
  } catch {
    return null;
  }
}

export function readRefreshToken(
  {secret}: Services,
  token: string,
): {sessionId: string; generation: number} | null {
  const [sessionId = '', number] = token.split('~');
  const generation = Number(number);
  const genuine = timingSafeEqual(
    Buffer.from(digest(token)),
    Buffer.from(digest(refreshToken(secret, sessionId, generation))),
  );
  return genuine ? {sessionId, generation} : null;
}
