import type {UseQueryOptions} from '@tanstack/react-query';
import {ApiError} from './api/ApiError';
import {engine} from './engine';
import {queryClient} from './queries';
import {keyOf, type Read, type Snapshot} from './sync/reads';
import type {Workspace} from './sync/workspace';

type ReadQuery = UseQueryOptions<Snapshot, Error, Snapshot, string[]>;

export const queryKeyOf = (workspace: Workspace, read: Read): string[] => [
  workspace.ownerId,
  keyOf(read),
];

export const heldSnapshot = (
  workspace: Workspace,
  read: Read,
): Snapshot | undefined =>
  queryClient.getQueryData(queryKeyOf(workspace, read));

/** Shows what the disk has while the server is asked. */
export function readQuery(workspace: Workspace, read: Read): ReadQuery {
  const queryKey = queryKeyOf(workspace, read);
  const held = (): Snapshot | undefined => heldSnapshot(workspace, read);
  return {
    queryKey,
    meta: {read},
    async queryFn() {
      const stored = !held() && (await workspace.reads.stored(read));
      if (stored && !held()) {
        queryClient.setQueryData(queryKey, stored, {updatedAt: 1});
      }
      if (!engine.connection.isOnline()) {
        const message =
          'This has not been loaded on this device yet. Connect to see it.';
        throw new ApiError({code: 'offline', message});
      }
      return workspace.reads.fetch(read, () => held()?.answers.length ?? 1);
    },
  };
}
