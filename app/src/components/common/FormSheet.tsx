import type {ReactElement} from 'react';
import {useUnsaved} from '../../utils/unsaved';
import {useAction} from '../../utils/useAction';
import {confirmDiscard, SaveBar, type Saving} from './SaveBar';
import {Sheet, type SheetProps} from './Sheet';

/** A short form in a bottom sheet, with the same saving rules as `FormPage`. */
export function FormSheet({
  title,
  onClose,
  dirty,
  children,
  ...saving
}: Saving & Pick<SheetProps, 'title' | 'onClose' | 'children'>): ReactElement {
  const action = useAction();
  useUnsaved(dirty);
  async function close(): Promise<void> {
    if (!action.busy && (!dirty || (await confirmDiscard()))) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<SaveBar action={action} {...saving} />}>
      {children}
    </Sheet>
  );
}
