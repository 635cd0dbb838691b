import {MINUTE} from '@coffee/domain';
import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {TooMany} from '../errors';

export type Charge = (request: FastifyRequest, caller: string) => Promise<void>;

/** Counts requests by caller in this process, and refuses those past the minute's allowance. */
export async function limitRate(
  app: FastifyInstance,
  perMinute: number,
): Promise<Charge> {
  const callers = new WeakMap<FastifyRequest, string>();
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: request => callers.get(request) ?? '',
  });
  const count = app.createRateLimit();
  return async (request, caller) => {
    callers.set(request, caller);
    const result = await count(request);
    if (!result.isAllowed && result.isExceeded)
      throw new TooMany('requests', result.ttl);
  };
}
