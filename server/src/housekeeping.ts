import {DAY} from '@coffee/domain';
import type {Services} from './services';

/** A repeat after this long is still safe: a create by its id, a change by its version. */
const REPLY_LIFETIME = 30 * DAY;

/** Deletes what has run out: sign-ins, magic links and kept answers. */
export async function clearExpired({database, clock}: Services): Promise<void> {
  const now = clock();
  await database.write(async db => {
    await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await db.deleteFrom('magicLinks').where('expiresAt', '<', now).execute();
    await db
      .deleteFrom('replies')
      .where('createdAt', '<', now - REPLY_LIFETIME)
      .execute();
  });
}
