import {DAY} from '@coffee/domain';
import {scrubIfMarked} from './db/scrub';
import type {Services} from './services';

/** A repeat after this long is still safe: a create by its id, a change by its version. */
const REPLY_LIFETIME = 30 * DAY;

const EXPIRING = [
  'sessions',
  'magicLinks',
  'signInAttempts',
  'familiarPlaces',
] as const;

/** Deletes what has run out: sign-ins, magic links, throttles and kept answers. */
export async function clearExpired({database, clock}: Services): Promise<void> {
  const now = clock();
  await database.write(async db => {
    for (const table of EXPIRING) {
      await db.deleteFrom(table).where('expiresAt', '<', now).execute();
    }
    await db
      .deleteFrom('replies')
      .where('createdAt', '<', now - REPLY_LIFETIME)
      .execute();
  });
  await scrubIfMarked(database);
}
