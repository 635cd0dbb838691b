import {useEffect, useState} from 'react';
import type {CountSheet} from './countSheet';
import type {Entries} from './entries';

/** The entries as they were `delay` ms after the last key, or the last key in some rows. What reads them stays out of that key's frame. */
export function useSettled(
  {entries}: CountSheet,
  delay: number,
  rowKeys?: readonly string[],
): Entries {
  const [settled, setSettled] = useState(entries.getState);
  const watched = rowKeys?.join();
  useEffect(() => {
    const keys = watched?.split(',');
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = entries.subscribe((state, before) => {
      if (keys?.every(key => state[key] === before[key])) return;
      clearTimeout(timer);
      timer = setTimeout(setSettled, delay, state);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [entries, delay, watched]);
  return settled;
}
