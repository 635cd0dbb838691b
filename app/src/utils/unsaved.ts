import {useEffect} from 'react';

let dirtyForms = 0;

/** Makes it known that an open form holds something typed, which a change of shop would drop. */
export function useUnsaved(dirty: boolean): void {
  useEffect(() => {
    if (!dirty) return;
    dirtyForms++;
    return () => void dirtyForms--;
  }, [dirty]);
}

export const hasUnsaved = (): boolean => dirtyForms > 0;
