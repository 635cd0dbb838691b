import {randomUUID} from 'node:crypto';
import pg from 'pg';
import type {Channel, ChannelListener} from './database';

const CHANNEL = 'coffee_shop_owner';
const RETRY_MS = 1000;

/** Carries messages between processes by LISTEN and NOTIFY, on a connection of its own. */
export async function postgresChannel(
  config: pg.ClientConfig,
  {onMessage, onGap}: ChannelListener,
): Promise<Channel> {
  const self = randomUUID();
  let client: pg.Client;
  let closed = false;
  let retry: NodeJS.Timeout | undefined;
  let unsent: string[] = [];
  let sending: Promise<void> | undefined;

  async function connect(): Promise<void> {
    const next = new pg.Client(config);
    next.on('error', () => {});
    next.on('notification', ({payload = ''}) => {
      if (!payload.startsWith(self)) onMessage(payload.slice(self.length));
    });
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    if (closed) return next.end();
    client = next.once('end', reconnect);
  }

  function reconnect(): void {
    if (closed) return;
    retry = setTimeout(() => {
      connect().then(() => {
        onGap();
        sending ??= flush();
      }, reconnect);
    }, RETRY_MS);
  }

  /** What piles up during one round trip goes together in the next. After a failure, it waits. */
  async function flush(): Promise<void> {
    do {
      const sending = unsent;
      unsent = [];
      try {
        await client.query('select pg_notify($1, unnest($2::text[]))', [
          CHANNEL,
          sending,
        ]);
      } catch {
        unsent = [...sending, ...unsent].slice(-10_000);
        break;
      }
    } while (unsent.length > 0);
    sending = undefined;
  }

  await connect();
  return {
    send(message) {
      unsent.push(self + message);
      sending ??= flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await client.end();
    },
  };
}
