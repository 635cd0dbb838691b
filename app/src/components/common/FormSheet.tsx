import type {ReactElement} from 'react';
import {FormFieldsContext} from '../ui/formFields';
import {confirmDiscard, SaveBar, type Saving} from './SaveBar';
import {Sheet, type SheetProps} from './Sheet';
import {useSaving} from './useSaving';

/** A short form in a bottom sheet, with the same saving rules as `FormPage`. */
export function FormSheet({
  title,
  onClose,
  children,
  ...saving
}: Saving & Pick<SheetProps, 'title' | 'onClose' | 'children'>): ReactElement {
  const {action, fields, scrollRef, submit} = useSaving(saving);
  async function close(): Promise<void> {
    if (!action.busy && (!saving.dirty || (await confirmDiscard(action))))
      onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      scrollRef={scrollRef}
      footer={<SaveBar {...saving} action={action} onSave={submit} />}>
      <FormFieldsContext value={fields}>{children}</FormFieldsContext>
    </Sheet>
  );
}
