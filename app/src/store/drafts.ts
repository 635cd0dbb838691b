import {useCallback} from 'react';
import {useWorkspace} from './session';
import {useShop} from './shop';

export interface Draft<T> {
  /** What was last kept, also before a restart. Keeping a value does not render again. */
  draft: T | undefined;
  keepDraft: (value: T) => Promise<void>;
  clearDraft: () => Promise<void>;
}

/** A form's unsaved input, kept on the device for this owner and shop. It must be plain JSON. */
export function useDraft<T>(name: string): Draft<T> {
  const {drafts} = useWorkspace();
  const key = `${useShop().shop.id} ${name}`;
  return {
    draft: drafts.state.getState()[key] as T | undefined,
    keepDraft: useCallback((value: T) => drafts.set(key, value), [drafts, key]),
    clearDraft: useCallback(() => drafts.set(key, undefined), [drafts, key]),
  };
}
