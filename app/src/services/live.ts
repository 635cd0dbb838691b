import type {ClientEvents, ServerEvents} from '@coffee/domain';
import {io, type Socket} from 'socket.io-client';
import {lookForAlerts, registerDevice} from './alerts/gateway';
import {createBackOff} from './api/backOff';
import {engine} from './engine';
import {queryClient, refreshTopics} from './queries';

const ignore = (): undefined => undefined;

/** Follows one shop's changes, and the alerts of all the owner's shops. Gives a function that stops it. */
export function followShop(shopId: string): () => void {
  const {connection, session, state} = engine;
  const socket: Socket<ServerEvents, ClientEvents> = io(
    state.getState().serverUrl,
    {
      forceNew: true,
      autoConnect: false,
      reconnection: false,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    },
  );
  const retry = createBackOff(connect, {first: 500, longest: 30_000});
  const openedAt = engine.clock.now();
  let stopped = false;
  let token: string | undefined;
  let refused: string | undefined;

  async function connect(): Promise<void> {
    if (!connection.isOnline() || socket.connected) return;
    token = await session.accessToken(refused).catch(ignore);
    if (stopped) return;
    if (!token) return retry.later();
    socket.auth = {token};
    socket.connect();
  }

  function dropped(): void {
    if (stopped) return;
    connection.probe();
    retry.later();
  }

  socket.on('connect', () => {
    retry.reset();
    // Whatever changed before the join was not announced.
    socket.emit('join', shopId, () => queryClient.invalidateQueries());
    lookForAlerts(openedAt).catch(ignore);
    registerDevice().catch(ignore);
  });
  socket.on('changed', change => refreshTopics(change.shopId, change.topics));
  socket.on('alert', alert => {
    // Its shop may be one that another device has just added.
    refreshTopics(alert.shopId, ['alerts', 'shop']);
    // The inbox gives all that came with this one, so that they are announced together.
    lookForAlerts(openedAt).catch(ignore);
  });
  socket.on('disconnect', dropped);
  socket.on('connect_error', ({message}) => {
    // Replacing a refused token finds out whether the sign-in has ended, and why.
    if (message === 'unauthorized') refused = token;
    dropped();
  });

  const unsubscribe = connection.state.subscribe(({online}) =>
    online ? connect() : socket.disconnect(),
  );
  connect();

  return () => {
    stopped = true;
    unsubscribe();
    retry.reset();
    socket.disconnect();
  };
}
