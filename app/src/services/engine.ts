import {DEFAULT_SERVER_URL} from '../config';
import {newId} from '../utils/newId';
import {notifier} from './alerts/notifier';
import {signedOutError} from './api/ApiError';
import {queryClient, refreshTopics} from './queries';
import {vault} from './storage/vault';
import {createEngine} from './sync/engine';
import type {Workspace} from './sync/workspace';

export const engine = createEngine({
  vault,
  newId,
  defaultServerUrl: DEFAULT_SERVER_URL,
  onChanged: refreshTopics,
  onWiped(ownerId) {
    queryClient.removeQueries({queryKey: [ownerId]});
    notifier.clear().catch(() => undefined);
  },
});

export function currentWorkspace(): Workspace {
  const {workspace} = engine.state.getState();
  if (!workspace) throw signedOutError();
  return workspace;
}
