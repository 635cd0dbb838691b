import {MINUTE, type Page, type ReplyOf} from '@coffee/domain';
import {useQuery} from '@tanstack/react-query';
import {useContext, useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {failedWith} from '../services/api/ApiError';
import {
  isAboutShop,
  type Args,
  type ArgsOf,
  type ItemOf,
  type ListRoute,
  type ReadRoute,
} from '../services/api/routes';
import {engine} from '../services/engine';
import {queryClient} from '../services/queries';
import {queryKeyOf, readQuery} from '../services/readQuery';
import {
  nextCursorOf,
  type Read,
  type Snapshot,
} from '../services/sync/snapshot';
import {viewSelector} from '../services/sync/view';
import {messageOf} from '../utils/errors';
import {toast} from '../utils/toast';
import {useReportFailure} from './failedReads';
import {useWorkspace} from './session';
import {SurroundingsContext, useOptionalShop} from './shop';

/** A record, marked while an edit of it has not reached the server. */
export type Marked<T> = T & {waiting?: boolean};

type Shown<T> =
  T extends Page<infer Item>
    ? Page<Marked<Item>>
    : T extends {id: string}
      ? Marked<T>
      : T;

export interface Loaded<T> {
  data: T | undefined;
  isPending: boolean;
  error: Error | null;
  /** Whether `data` includes an edit that has not reached the server. */
  waiting: boolean;
  refetch: () => Promise<void>;
}

export interface Paged<T> extends Loaded<T[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<void>;
}

/** `null` in place of the arguments reads nothing. */
type ReadArgs<N extends ReadRoute> =
  object extends ArgsOf<N>
    ? [args?: ArgsOf<N> | null]
    : [args: ArgsOf<N> | null];

/** Figures that move with the clock alone, such as a shift left open, are no older than this. */
const REFRESH_EVERY = MINUTE;

/** A form waits this long for the server's record, and then opens with the cached one. */
const WAIT_FOR_FRESH = 2000;

function useView(
  route: ReadRoute,
  given: object | null | undefined,
  all: boolean,
): Loaded<unknown> & {
  read: Read;
  snapshot: Snapshot | undefined;
  /** A function, so that only a caller who asks is drawn again when it changes. */
  isFetching: () => boolean;
} {
  const workspace = useWorkspace();
  const shopId = useOptionalShop()?.id;
  const surroundings = useContext(SurroundingsContext);
  const json = JSON.stringify({...(isAboutShop(route) && {shopId}), ...given});
  const read = useMemo(
    (): Read => ({route, args: JSON.parse(json) as Args, all}),
    [route, json, all],
  );
  const enabled = given !== null && (!isAboutShop(route) || !!read.args.shopId);
  const query = useQuery({
    ...readQuery(workspace, read),
    enabled,
    refetchInterval: REFRESH_EVERY,
  });
  const gone = failedWith(query.error, 'not_found');
  const snapshot = enabled && !gone ? query.data : undefined;
  const selectView = useMemo(
    () => viewSelector(read, snapshot, surroundings),
    [read, snapshot, surroundings],
  );
  const view = useStore(workspace.outbox.state, selectView);
  const data = view?.data;
  const hidden = data !== undefined && failedWith(query.error, 'offline');
  useReportFailure(hidden ? null : query.error, snapshot?.at, query.refetch);
  return {
    read,
    snapshot,
    data,
    isFetching: () => query.isFetching,
    waiting: view?.waiting ?? false,
    isPending: enabled && data === undefined && !query.error,
    error: hidden ? null : query.error,
    async refetch() {
      if (!enabled) return;
      if (!engine.connection.isOnline()) await engine.connection.probe();
      workspace.flush();
      await query.refetch();
    },
  };
}

/** One answer of the server, from the cache first, with waiting edits laid over it. */
export function useRead<N extends ReadRoute>(
  route: N,
  ...[args]: ReadArgs<N>
): Loaded<Shown<ReplyOf<N>>> {
  return useView(route, args, false) as Loaded<Shown<ReplyOf<N>>>;
}

/**
 * The record that a form opens with: the server's present one where that can be had, and the same
 * from then on, so that saving can tell what the owner changed from what another device did.
 */
export function useOpened<N extends ReadRoute>(
  route: N,
  ...[args]: ReadArgs<N>
): Loaded<Shown<ReplyOf<N>>> {
  const view = useView(route, args, false);
  const [opened, setOpened] = useState<{read: Read; data: unknown}>();
  const [waited, setWaited] = useState(false);
  const isOpen = opened?.read === view.read;
  if (!isOpen && view.data !== undefined && (waited || !view.isFetching())) {
    setOpened(view);
  }
  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => setWaited(true), WAIT_FOR_FRESH);
    return () => clearTimeout(timer);
  }, [isOpen]);
  return {
    ...view,
    data: (isOpen ? opened.data : undefined) as Shown<ReplyOf<N>> | undefined,
    isPending: args !== null && !isOpen && !view.error,
  };
}

/** Every record of a list that stays small: stock items, products, categories, staff, shops. */
export function useAll<N extends ListRoute>(
  route: N,
  ...[args]: ReadArgs<N>
): Loaded<Marked<ItemOf<N>>[]> {
  const view = useView(route, args, true);
  const page = view.data as Page<Marked<ItemOf<N>>> | undefined;
  return {...view, data: page?.items};
}

/** A long list, page by page. */
export function usePaged<N extends ListRoute>(
  route: N,
  ...[args]: ReadArgs<N>
): Paged<Marked<ItemOf<N>>> {
  const workspace = useWorkspace();
  const {read, snapshot, ...view} = useView(route, args, false);
  const [isFetchingNextPage, setFetching] = useState(false);
  const cursor = snapshot && nextCursorOf(snapshot.answers);

  async function fetchNextPage(): Promise<void> {
    if (!cursor || isFetchingNextPage) return;
    setFetching(true);
    try {
      const answer = await workspace.reads.fetchPage(read, cursor);
      queryClient.setQueryData<Snapshot>(queryKeyOf(workspace, read), held =>
        held && nextCursorOf(held.answers) === cursor
          ? {...held, answers: [...held.answers, answer]}
          : undefined,
      );
    } catch (error) {
      toast(messageOf(error));
    } finally {
      setFetching(false);
    }
  }

  return {
    ...view,
    data: (view.data as Page<Marked<ItemOf<N>>> | undefined)?.items,
    hasNextPage: cursor !== undefined,
    isFetchingNextPage,
    fetchNextPage,
  };
}
