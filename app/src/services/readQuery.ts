import type {UseQueryOptions} from '@tanstack/react-query';
import {ApiError, failedWith, offlineError} from './api/ApiError';
import {engine} from './engine';
import {queryClient} from './queries';
import {keyOf, type Read, type Snapshot} from './sync/snapshot';
import type {Workspace} from './sync/workspace';

type ReadQuery = UseQueryOptions<Snapshot, Error, Snapshot, string[]>;

export const queryKeyOf = (workspace: Workspace, read: Read): string[] => [
  workspace.ownerId,
  keyOf(read),
];

/** Shows what the disk has while the server is asked. */
export function readQuery(workspace: Workspace, read: Read): ReadQuery {
  const {reads} = workspace;
  const queryKey = queryKeyOf(workspace, read);
  const held = (): Snapshot | undefined => queryClient.getQueryData(queryKey);
  const showMeanwhile = (snapshot: Snapshot | undefined): void => {
    if (!held()) queryClient.setQueryData(queryKey, snapshot, {updatedAt: 1});
  };
  return {
    queryKey,
    meta: {read},
    async queryFn() {
      const blank = reads.blank(read);
      if (!held()) showMeanwhile((await reads.stored(read)) ?? blank);
      try {
        if (!engine.connection.isOnline()) throw offlineError();
        return await reads.fetch(read, () => held()?.answers.length ?? 1);
      } catch (error) {
        if (blank && failedWith(error, 'not_found')) return blank;
        if (!failedWith(error, 'offline', 'timeout')) throw error;
        if (!held()) showMeanwhile(await reads.standIn(read));
        const message =
          'This has not been loaded on this device yet. Connect to see it.';
        throw error.code === 'offline'
          ? new ApiError({code: 'offline', message})
          : error;
      }
    },
  };
}
