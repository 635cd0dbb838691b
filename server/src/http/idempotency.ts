import {createHmac} from 'node:crypto';
import {HEADERS} from '@coffee/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Db} from '../db/database';
import {invalid, Refusal} from '../errors';
import type {Services} from '../services';

const LONGEST_KEY = 255;

interface Attempt {
  services: Services;
  ownerId: string;
  shopId: string;
  serviceKeyId: string;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Does a write and keeps its answer in the same transaction, or gives the answer kept before. */
export async function once<T>(
  db: Db,
  {services, ownerId, shopId, serviceKeyId, request, reply}: Attempt,
  tick: number | null,
  work: () => Promise<T>,
): Promise<T> {
  if (tick !== null) reply.header(HEADERS.revision, tick);
  const given = request.headers[HEADERS.idempotencyKey];
  if (typeof given !== 'string' || given === '') return work();
  if (given.length > LONGEST_KEY) {
    throw invalid('Idempotency-Key', `Use at most ${LONGEST_KEY} characters`);
  }
  // No header can hold a line break, so a service's keys never meet the owner's.
  const key = serviceKeyId ? `${shopId}\n${given}` : given;
  const fingerprint = createHmac('sha256', services.secret)
    .update(JSON.stringify([request.method, request.url, request.body]))
    .digest('base64url');
  const kept = await db
    .selectFrom('replies')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (kept) {
    if (kept.fingerprint !== fingerprint) {
      throw new Refusal(
        'key_reused',
        'This Idempotency-Key was used for a different request.',
      );
    }
    if (kept.revision !== null) reply.header(HEADERS.revision, kept.revision);
    return JSON.parse(kept.body) as T;
  }
  const result = await work();
  const body = JSON.stringify(result);
  await db
    .insertInto('replies')
    .values({
      ownerId,
      key,
      fingerprint,
      revision: tick,
      createdAt: services.clock(),
      body,
    })
    .execute();
  return result;
}

export async function appliedKeys(
  db: Db,
  ownerId: string,
  keys: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('replies')
    .select('key')
    .where('ownerId', '=', ownerId)
    .where('key', 'in', keys)
    .execute();
  return rows.map(row => row.key);
}
