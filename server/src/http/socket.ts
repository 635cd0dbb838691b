import type {Server as HttpServer} from 'node:http';
import {field} from '@coffee/domain';
import type {AccessClaims, ClientEvents, ServerEvents} from '@coffee/domain';
import {Server} from 'socket.io';
import {Refusal} from '../errors';
import {authenticateOwner} from '../features/auth/sessions';
import {viewShop} from '../scope/shop';
import type {Services} from '../services';

export type LiveServer = Server<
  ClientEvents,
  ServerEvents,
  object,
  AccessClaims
>;

/** Admits signed-in owners to their own rooms: their alerts, and the shop they follow. */
export function attachSocket(http: HttpServer, services: Services): LiveServer {
  const io: LiveServer = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: 10_000,
    cors: {origin: '*'},
  });
  io.use((socket, next) => {
    const {token} = socket.handshake.auth;
    authenticateOwner(services, typeof token === 'string' ? token : '').then(
      claims => {
        socket.data = claims;
        next();
      },
      error =>
        next(
          new Error(error instanceof Refusal ? 'unauthorized' : 'unavailable'),
        ),
    );
  });
  io.on('connection', socket => {
    const {sub: ownerId, sid, exp} = socket.data;
    void socket.join([`owner:${ownerId}`, `session:${sid}`]);
    const expiry = setTimeout(
      () => socket.disconnect(),
      exp * 1000 - services.clock(),
    );
    socket.on('disconnect', () => clearTimeout(expiry));
    socket.on('join', async (shopId, answer) => {
      const owned =
        field.uuid.safeParse(shopId).success &&
        (await viewShop(services, {ownerId, shopId}, async () => true).catch(
          () => false,
        ));
      if (owned) {
        for (const room of socket.rooms) {
          if (room.startsWith('shop:')) void socket.leave(room);
        }
        void socket.join(`shop:${shopId}`);
      }
      if (typeof answer === 'function') answer(owned);
    });
  });
  return io;
}
