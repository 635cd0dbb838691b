import {useRef} from 'react';
import {useShop} from '../../store';

/** Gives the moment at which a form first tried to save, so that a Retry and an Undo mean the same entry. */
export function useFirstTry(): () => number {
  const {now} = useShop();
  const first = useRef<number>(undefined);
  return () => (first.current ??= now());
}
