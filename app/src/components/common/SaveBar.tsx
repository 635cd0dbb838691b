import type {ReactElement} from 'react';
import {confirm} from '../../utils/dialog';
import type {Action} from '../../utils/useAction';
import {useLatest} from '../../utils/useLatest';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';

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
      {action.error ? (
        <Notice
          tone="negative"
          message={action.error}
          action={{label: 'Retry', onPress: action.retry}}
        />
      ) : null}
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
