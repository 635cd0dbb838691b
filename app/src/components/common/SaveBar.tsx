import type {ReactElement} from 'react';
import {confirm} from '../../utils/dialog';
import type {Action} from '../../utils/useAction';
import {useLatest} from '../../utils/useLatest';
import {Button} from '../ui/Button';
import {ActionError} from './ActionError';

export interface Saving {
  /** Saves, then closes the form. What it throws is shown in place, with Retry. */
  onSave: () => unknown;
  /** Whether closing would lose something typed. */
  dirty: boolean;
  saveLabel?: string;
  saveDisabled?: boolean;
  destructive?: boolean;
}

/** Asks before what was typed is left behind. `saving` is the action that has tried to save it. */
export function confirmDiscard(saving?: Action): Promise<boolean> {
  if (saving?.isOnItsWay()) {
    return confirm({
      title: 'This is already on its way',
      message:
        'It may have reached the server, so it cannot be discarded. Do not enter it again. Changes made since you saved are lost if you leave.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
    });
  }
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

export function SaveBar({
  action,
  onSave,
  saveLabel = 'Save',
  saveDisabled,
  destructive,
}: Omit<Saving, 'dirty'> & {action: Action}): ReactElement {
  // Retry sends what the form holds by then.
  const save = useLatest(onSave);
  return (
    <>
      <ActionError action={action} />
      <Button
        label={saveLabel}
        busy={action.busy}
        disabled={saveDisabled}
        destructive={destructive}
        onPress={() => action.run(save)}
      />
    </>
  );
}
