import {createStore, type StoreApi} from 'zustand/vanilla';
import {createBackOff, type Waits} from './backOff';

export interface Connection {
  /** Online means that our server answers, whatever the network says of itself. */
  state: StoreApi<{online: boolean}>;
  isOnline: () => boolean;
  reached: () => void;
  lost: () => void;
  /** Asks the server now. */
  probe: () => Promise<void>;
  /** While watching, a lost server is asked again with back-off. */
  watch: (watching: boolean) => void;
}

export function createConnection(
  ping: () => Promise<unknown>,
  waits: Waits,
): Connection {
  const state = createStore(() => ({online: true}));
  const isOnline = (): boolean => state.getState().online;
  const retry = createBackOff(probe, waits);
  let watching = false;

  async function probe(): Promise<void> {
    await ping().catch(() => undefined);
    if (watching && !isOnline()) retry.later();
  }

  return {
    state,
    isOnline,
    probe,
    reached() {
      retry.reset();
      if (!isOnline()) state.setState({online: true});
    },
    lost() {
      if (isOnline()) state.setState({online: false});
      if (watching) retry.later();
    },
    watch(next) {
      watching = next;
      retry.reset();
      if (watching && !isOnline()) retry.later();
    },
  };
}
