import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Edit} from '../services/sync/edit';
import {useWorkspace} from './session';

/** The owner's edits that the server does not have, oldest first. One with a `problem` needs the owner. */
export function useWaitingEdits(): Edit[] {
  const edits = useStore(useWorkspace().outbox.state, state => state.edits);
  return useMemo(() => edits.filter(edit => !edit.done), [edits]);
}
