import {useEffect, useState} from 'react';
import type {CountSheet} from './countSheet';
import type {Entries} from './entries';

/** The entries as they were `delay` ms after the last key, or the last key for one item. What reads them stays out of that key's frame. */
export function useSettled(
  {entries}: CountSheet,
  delay: number,
  itemId?: string,
): Entries {
  const [settled, setSettled] = useState(entries.getState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = entries.subscribe((state, before) => {
      if (itemId && state[itemId] === before[itemId]) return;
      clearTimeout(timer);
      timer = setTimeout(setSettled, delay, state);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [entries, delay, itemId]);
  return settled;
}
