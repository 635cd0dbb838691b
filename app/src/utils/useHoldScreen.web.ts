import {useEffect} from 'react';
import type {Hold} from './useHoldScreen';

/** Has the browser ask before a reload or a closed tab loses what was typed. */
export function useHoldScreen({dirty}: Hold): void {
  useEffect(() => {
    if (!dirty) return;
    const hold = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [dirty]);
}
