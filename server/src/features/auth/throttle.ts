import {createHmac} from 'node:crypto';
import {DAY, MINUTE} from '@coffee/domain';
import type {Db} from '../../db/database';
import type {OwnerRow} from '../../db/tables';
import {TooMany} from '../../errors';
import type {Services} from '../../services';
import {findOwner, hasPassword} from './owners';

/**
 * Wrong passwords allowed in a window. A stranger soon spends his own allowance, which is
 * too small to spend the account's. Where the owner has signed in before, only `pair` applies,
 * so that even a crowd of strangers cannot lock the owner out there.
 */
const ALLOWANCES = {
  pair: {most: 8, window: 5 * MINUTE},
  address: {most: 100, window: 5 * MINUTE},
  account: {most: 40, window: 15 * MINUTE},
};
const FAMILIAR_FOR = 90 * DAY;

type Keys = Record<keyof typeof ALLOWANCES | 'place', string>;

interface Attempt {
  email: string;
  /** It succeeds if any of these is the owner's. */
  passwords: string[];
  /** The caller's network. */
  address: string;
}

/** Counts the attempt before it is judged, so that no burst outruns the count. Returns the keys charged. */
async function charge(db: Db, keys: Keys, now: number): Promise<string[]> {
  const familiar = await db
    .selectFrom('familiarPlaces')
    .select('key')
    .where('key', '=', keys.place)
    .executeTakeFirst();
  const kinds = familiar
    ? (['pair'] as const)
    : (['pair', 'address', 'account'] as const);
  for (const kind of kinds) {
    const {most, window} = ALLOWANCES[kind];
    const key = keys[kind];
    await db
      .deleteFrom('signInAttempts')
      .where('key', '=', key)
      .where('expiresAt', '<=', now)
      .execute();
    const {count, expiresAt} = await db
      .insertInto('signInAttempts')
      .values({key, count: 1, expiresAt: now + window})
      .onConflict(conflict =>
        conflict
          .column('key')
          .doUpdateSet(eb => ({count: eb('signInAttempts.count', '+', 1)})),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    // Throwing undoes the counts: a refused attempt prolongs nothing.
    if (count > most) throw new TooMany('wrong passwords', expiresAt - now);
  }
  return kinds.map(kind => keys[kind]);
}

async function forgive(
  db: Db,
  [pair = '', ...shared]: string[],
  place: {key: string; ownerId: string},
  now: number,
): Promise<void> {
  await db.deleteFrom('signInAttempts').where('key', '=', pair).execute();
  for (const key of shared) {
    await db
      .updateTable('signInAttempts')
      .set(eb => ({count: eb('count', '-', 1)}))
      .where('key', '=', key)
      .execute();
  }
  const expiresAt = now + FAMILIAR_FOR;
  await db
    .insertInto('familiarPlaces')
    .values({...place, expiresAt})
    .onConflict(conflict => conflict.column('key').doUpdateSet({expiresAt}))
    .execute();
}

const lastInLine = new Map<string, Promise<unknown>>();

/** One caller's attempts run in turn, so that right passwords sent at once do not add up. */
function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
  const result = (lastInLine.get(key) ?? Promise.resolve())
    .then(work, work)
    .finally(() => {
      if (lastInLine.get(key) === result) lastInLine.delete(key);
    });
  lastInLine.set(key, result);
  return result;
}

/** The owner, if the password is right. An address without an account is throttled alike. */
export function tryPassword(
  {database, clock, secret}: Services,
  {email, passwords, address}: Attempt,
): Promise<OwnerRow | undefined> {
  const keyOf = (...parts: string[]): string =>
    createHmac('sha256', secret)
      .update(JSON.stringify(parts))
      .digest('base64url');
  const network = keyOf('', address);
  return inTurn(network, async () => {
    const owner = await findOwner(database.db, 'email', email);
    // Guesses count against one password, so setting a new one lifts the wait.
    const guessed = owner?.passwordHash ?? '';
    const keys = {
      place: keyOf(email, address),
      pair: keyOf(email, address, guessed),
      address: network,
      account: keyOf(email, '', guessed),
    };
    const charged = await database.write(db => charge(db, keys, clock()));
    for (const password of passwords) {
      if (!(await hasPassword(owner, password)) || !owner) continue;
      const place = {key: keys.place, ownerId: owner.id};
      await database.write(db => forgive(db, charged, place, clock()));
      return owner;
    }
    return undefined;
  });
}
