import {NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

/** A read that failed while its earlier answer is still on a screen. */
export interface FailedRead {
  screen: string | undefined;
  error: Error;
  /** When that earlier answer came. */
  at: number;
  refetch: () => Promise<unknown>;
}

const useAllFailed = create<FailedRead[]>(() => []);

const useScreen = (): string | undefined =>
  useContext(NavigationRouteContext)?.key;

export function useReportFailure(
  error: Error | null,
  at: number | undefined,
  refetch: FailedRead['refetch'],
): void {
  const screen = useScreen();
  useEffect(() => {
    if (!error || !at) return;
    const own = {screen, error, at, refetch};
    useAllFailed.setState(all => [...all, own], true);
    return () =>
      useAllFailed.setState(all => all.filter(one => one !== own), true);
  }, [screen, error, at, refetch]);
}

/** Those of the current screen. */
export function useFailedReads(): FailedRead[] {
  const screen = useScreen();
  return useAllFailed(
    useShallow(all => all.filter(one => one.screen === screen)),
  );
}
