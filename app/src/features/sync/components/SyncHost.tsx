import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Sheet, Text} from '../../../components';
import type {Edit} from '../../../services/sync/edit';
import {useOwnersVersion, useWaitingEdits} from '../../../store';
import {useWorkspace} from '../../../store/session';
import {dismissToast} from '../../../utils/toast';
import {useAlerts} from '../../alerts';
import {useWords} from '../useWords';
import {subjectOf, wordingOf} from '../wording';
import {Problem} from './Problem';

/** iOS cannot present a sheet while the form's own is still closing. */
const AFTER_FORM = 350;

function ProblemSheet({edit: stored}: {edit: Edit}): ReactElement | null {
  const {outbox} = useWorkspace();
  const edit = useOwnersVersion(stored);
  const words = useWords(edit);
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      // The form has just said "saved", which is not yet so.
      dismissToast();
      setDue(true);
    }, AFTER_FORM);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;
  return (
    <Sheet
      title={wordingOf(edit).action}
      onClose={() => outbox.state.setState({asking: undefined})}>
      <Text tone="muted">{subjectOf(edit, words)}</Text>
      <Problem edit={edit} words={words} />
    </Sheet>
  );
}

/** Sits in the navigation container while a shop is open, and brings up what cannot wait. */
export function SyncHost(): ReactElement | null {
  useAlerts();
  const asking = useStore(useWorkspace().outbox.state, state => state.asking);
  const edit = useWaitingEdits().find(one => one.key === asking && one.problem);
  return edit ? <ProblemSheet key={edit.key} edit={edit} /> : null;
}
