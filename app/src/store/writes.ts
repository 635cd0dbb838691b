import type {ReplyOf, RouteName} from '@coffee/domain';
import {useState} from 'react';
import {specOf, topicsOf} from '../services/api/routes';
import type {Args, ArgsOf, Optional} from '../services/api/routes';
import {engine} from '../services/engine';
import {refreshTopicsNow} from '../services/queries';
import type {Surroundings} from '../services/sync/area';
import type {Save} from '../services/sync/saving';
import {newId} from '../utils/newId';
import {useWorkspace} from './session';

let current: Surroundings | undefined;

/** Saves and calls happen outside rendering, and take the shop from here. */
export function setSurroundings(surroundings: Surroundings | undefined): void {
  current = surroundings;
}

/**
 * Saves through the outbox. Online it waits for the server and throws its refusal as an `ApiError`;
 * offline it resolves at once. Call it in the form itself: it knows a Retry by the attempt before.
 */
export function useSave(): Save {
  const workspace = useWorkspace();
  const [save] = useState(() =>
    workspace.createSave(() => {
      if (!current) throw new Error('Choose a shop first.');
      return current;
    }),
  );
  return save;
}

/** The last write that got no answer: the same again takes the same key, so it happens once. */
let unanswered: {request: string; key: string} | undefined;

/** Calls the server directly, for what needs it now. A write resolves once the reads on screen show it. */
export async function call<N extends RouteName>(
  route: N,
  ...[given]: Optional<ArgsOf<N>>
): Promise<ReplyOf<N>> {
  const args: Args = {shopId: current?.shop.id, ...given};
  const {method, auth, upload} = specOf(route);
  if (method === 'GET' || auth === 'none' || upload) {
    return (await engine.session.send(route, args)).data;
  }
  const topics = topicsOf(route);
  const request = JSON.stringify([route, args]);
  const key = unanswered?.request === request ? unanswered.key : newId();
  // Writes without topics are about the account, and may hold a password.
  unanswered = topics.length > 0 ? {request, key} : undefined;
  const {data} = await engine.session.send(route, args, {idempotencyKey: key});
  unanswered = undefined;
  await refreshTopicsNow(String(args.shopId), topics);
  return data;
}
