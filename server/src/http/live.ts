import type {Alert, ShopChange} from '@coffee/domain';
import type {Services} from '../services';
import type {LiveServer} from './socket';

type News =
  | {change: ShopChange}
  | {ownerId: string; alert: Alert}
  | {endedSession: string};

/** PostgreSQL carries 8,000 bytes a message. A notification shows less than this anyway. */
const LONGEST_ALERT = 500;

/** Tells the sockets of every process what this one has committed. Returns how to stop. */
export async function announceEvents(
  io: LiveServer,
  {database, events}: Services,
): Promise<() => Promise<void>> {
  function tell(news: News): void {
    if ('change' in news)
      io.to(`shop:${news.change.shopId}`).emit('changed', news.change);
    else if ('alert' in news)
      io.to(`owner:${news.ownerId}`).emit('alert', news.alert);
    else io.in(`session:${news.endedSession}`).disconnectSockets();
  }
  const channel = await database.openChannel?.({
    onMessage: text => tell(JSON.parse(text) as News),
    // An app that connects again is checked again, and catches up on what it missed.
    onGap: () => io.sockets.sockets.forEach(socket => socket.conn.close()),
  });
  function announce(news: News): void {
    tell(news);
    channel?.send(JSON.stringify(news));
  }
  events
    .on('changed', change => announce({change}))
    .on('alert', (ownerId, alert) =>
      announce({
        ownerId,
        alert: {...alert, body: alert.body.slice(0, LONGEST_ALERT)},
      }),
    )
    .on('signedOut', ids =>
      ids.forEach(endedSession => announce({endedSession})),
    );
  return async () => channel?.close();
}
