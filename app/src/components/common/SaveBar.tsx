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

export function confirmDiscard(): Promise<boolean> {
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
