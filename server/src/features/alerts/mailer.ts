import {MINUTE} from '@coffee/domain';
import type {OwnerRow} from '../../db/tables';
import type {SendMail} from '../../mail';
import type {Services} from '../../services';
import {GIVE_UP_AFTER, startCourier, waitAfter} from './courier';
import type {Courier, Warn} from './courier';
import {toAlerts, YES} from './inbox';
import {letterOf} from './letter';

/** A burst is over when no alert has come for this long. */
const QUIET = MINUTE / 2;
/** A burst that goes on is mailed this often, and no owner is mailed more often. */
const INTERVAL = 5 * MINUTE;
/** Longer than any attempt takes. If a process dies in one, another goes on after this. */
const CLAIM = 10 * MINUTE;
const MOST_IN_A_MAIL = 1000;

async function ownersDue({database, clock}: Services): Promise<string[]> {
  const now = clock();
  const waiting = await database.read(db =>
    db
      .selectFrom('alerts')
      .select(({fn}) => [
        'ownerId',
        fn.min('createdAt').as('first'),
        fn.max('createdAt').as('last'),
      ])
      .where('unmailed', '=', YES)
      .groupBy('ownerId')
      .execute(),
  );
  return waiting
    .filter(({first, last}) => last <= now - QUIET || first <= now - INTERVAL)
    .map(({ownerId}) => ownerId);
}

/** Of several processes, one gets the owner. None does while the owner's next mail must wait. */
const claim = (
  {database, clock}: Services,
  ownerId: string,
): Promise<OwnerRow | undefined> =>
  database.db
    .updateTable('owners')
    .set({mailAfter: clock() + CLAIM})
    .where('id', '=', ownerId)
    .where('mailAfter', '<=', clock())
    .returningAll()
    .executeTakeFirst();

/** Mails the owner's waiting alerts, or drops those that are unwanted or too old. Says whether a mail went. */
async function mailWaiting(
  {database, clock, publicUrl}: Services,
  send: SendMail,
  owner: OwnerRow,
): Promise<boolean> {
  const waiting = await database.db
    .selectFrom('alerts')
    .selectAll()
    .where('ownerId', '=', owner.id)
    .where('unmailed', '=', YES)
    .limit(MOST_IN_A_MAIL)
    .execute();
  const wanted = waiting
    .filter(
      row => owner.alertsByMail && clock() - row.createdAt <= GIVE_UP_AFTER,
    )
    .sort((a, b) => a.shop - b.shop || a.seq - b.seq);
  const alerts = await toAlerts(database.db, owner.id, wanted);
  if (alerts.length > 0)
    await send({to: owner.email, ...letterOf(alerts, publicUrl())});
  await database.write(async db => {
    for (const {shop, id} of waiting) {
      await db
        .updateTable('alerts')
        .set({unmailed: 0})
        .where('shop', '=', shop)
        .where('id', '=', id)
        .execute();
    }
  });
  return alerts.length > 0;
}

/** Mails each owner's alerts, a burst as one mail, until the mail is taken or they are a day old. */
export function startMailer(services: Services, warn: Warn): Courier | null {
  const {database, clock, sendMail} = services;
  if (!sendMail) return null;
  return startCourier(services, warn, async stopping => {
    for (const ownerId of await ownersDue(services)) {
      const owner = !stopping.aborted && (await claim(services, ownerId));
      if (!owner) continue;
      let mailFailures = 0;
      let wait: number;
      try {
        wait = (await mailWaiting(services, sendMail, owner)) ? INTERVAL : 0;
      } catch (error) {
        mailFailures = owner.mailFailures + 1;
        wait = waitAfter(mailFailures);
        // The mail server's own words may hold the owner's address.
        const {code, responseCode = ''} = error as Record<string, unknown>;
        warn(
          `Alerts were not mailed on attempt ${mailFailures}: ${code} ${responseCode}`.trim(),
        );
      }
      await database.db
        .updateTable('owners')
        .set({mailFailures, mailAfter: clock() + wait})
        .where('id', '=', ownerId)
        .execute();
    }
  });
}
