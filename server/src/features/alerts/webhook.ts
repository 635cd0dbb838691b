import {createHmac, randomBytes} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {AlertRow} from '../../db/tables';
import type {Services} from '../../services';
import {toAlert} from '../../books/alerts';
import {GIVE_UP_AFTER, startCourier, waitAfter} from './courier';
import type {Courier, Warn} from './courier';

/** Shorter than any wait, so the wait is also the claim: no other process takes the alert meanwhile. */
const TIMEOUT = 10_000;
const AT_ONCE = 20;

/** The operator's secret, or one that is made once and left in the data folder for them to read. */
async function signingSecret({
  settings,
  database: {db},
}: Services): Promise<string> {
  if (settings.PUSH_WEBHOOK_SECRET) return settings.PUSH_WEBHOOK_SECRET;
  const {value} = await db
    .insertInto('meta')
    .values({name: 'webhookSecret', value: randomBytes(32).toString('hex')})
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet({name: 'webhookSecret'}),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  await writeFile(path.join(settings.DATA_DIR, 'webhook-secret'), value, {
    mode: 0o600,
  });
  return value;
}

async function payloadOf(
  {database: {db}}: Services,
  alert: AlertRow,
): Promise<{id: string; body: string}> {
  const shop = await db
    .selectFrom('shops')
    .select(['id', 'name'])
    .where('key', '=', alert.shop)
    .executeTakeFirstOrThrow();
  const tokens = await db
    .selectFrom('pushTokens')
    .select(['token', 'platform'])
    .where('ownerId', '=', alert.ownerId)
    .execute();
  const id = `${shop.id}:${alert.seq}`;
  return {
    id,
    body: JSON.stringify({id, shop, alert: toAlert(shop, alert), tokens}),
  };
}

/** Posts each alert to `PUSH_WEBHOOK_URL`, signed, until it is taken or a day old. */
export async function startWebhook(
  services: Services,
  warn: Warn,
): Promise<Courier | null> {
  const {settings, clock} = services;
  const {db} = services.database;
  if (!settings.PUSH_WEBHOOK_URL) return null;
  const url = new URL(settings.PUSH_WEBHOOK_URL);
  const login =
    url.username && decodeURIComponent(`${url.username}:${url.password}`);
  url.username = url.password = '';
  const secret = await signingSecret(services);

  async function post(alert: AlertRow, stopping: AbortSignal): Promise<void> {
    const {id, body} = await payloadOf(services, alert);
    const timestamp = String(Math.floor(clock() / 1000));
    const signature = createHmac('sha256', secret)
      .update(`${timestamp}.${body}`)
      .digest('hex');
    const response = await fetch(url, {
      method: 'POST',
      body,
      redirect: 'manual',
      signal: AbortSignal.any([stopping, AbortSignal.timeout(TIMEOUT)]),
      headers: {
        'content-type': 'application/json',
        'x-webhook-id': id,
        'x-webhook-timestamp': timestamp,
        'x-webhook-signature': `sha256=${signature}`,
        ...(login && {
          authorization: `Basic ${Buffer.from(login).toString('base64')}`,
        }),
      },
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`it answered ${response.status}`);
  }

  async function attempt(
    alert: AlertRow,
    stopping: AbortSignal,
  ): Promise<void> {
    const update = db
      .updateTable('alerts')
      .where('shop', '=', alert.shop)
      .where('id', '=', alert.id);
    const attempts = alert.attempts + 1;
    const claimed = await update
      .set({attempts, postAt: clock() + waitAfter(attempts)})
      .where('attempts', '=', alert.attempts)
      .returning('id')
      .executeTakeFirst();
    if (!claimed) return;
    try {
      await post(alert, stopping);
      await update.set({postAt: null}).execute();
    } catch (error) {
      warn(
        `The push webhook failed on attempt ${attempts}: ${(error as Error).message}`,
      );
    }
  }

  async function postDue(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const now = clock();
      const due = await db
        .selectFrom('alerts')
        .selectAll()
        .where('postAt', '<=', now)
        .orderBy('postAt')
        .limit(AT_ONCE)
        .execute();
      if (due.length === 0) return;
      if (due.some(alert => alert.createdAt < now - GIVE_UP_AFTER)) {
        await db
          .updateTable('alerts')
          .set({postAt: null})
          .where('postAt', '<=', now)
          .where('createdAt', '<', now - GIVE_UP_AFTER)
          .execute();
      } else {
        await Promise.all(due.map(alert => attempt(alert, stopping)));
      }
    }
  }

  return startCourier(services, warn, postDue);
}
