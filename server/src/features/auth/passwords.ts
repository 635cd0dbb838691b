import type {Db} from '../../db/database';

export async function endSessions(
  db: Db,
  ownerId: string,
  except = '',
): Promise<string[]> {
  const ended = await db
    .deleteFrom('sessions')
    .where('ownerId', '=', ownerId)
    .where('id', '<>', except)
    .returning('id')
    .execute();
  return ended.map(session => session.id);
}

/** Ends the owner's links and other sign-ins too. Returns the ids of those sign-ins. */
export async function replacePassword(
  db: Db,
  ownerId: string,
  passwordHash: string,
  keptSession?: string,
): Promise<string[]> {
  await db
    .updateTable('owners')
    .set({passwordHash})
    .where('id', '=', ownerId)
    .execute();
  await db.deleteFrom('magicLinks').where('ownerId', '=', ownerId).execute();
  return endSessions(db, ownerId, keptSession);
}
