import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Edit} from '../services/sync/edit';
import {latestOf} from '../services/sync/merging';
import {useWorkspace} from './session';

/** The owner's edits that the server does not have, oldest first. One with a `problem` needs the owner. */
export function useWaitingEdits(): Edit[] {
  const edits = useStore(useWorkspace().outbox.state, state => state.edits);
  return useMemo(() => edits.filter(edit => !edit.done), [edits]);
}

/** An edit as its card shows it: in a conflict, with the owner's latest value in each field. */
export function useOwnersVersion(edit: Edit): Edit {
  const edits = useWaitingEdits();
  return edit.problem?.code === 'version_conflict'
    ? latestOf(edit, edits)
    : edit;
}
