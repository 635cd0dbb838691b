import type {ReactElement} from 'react';
import {FormSheet} from '../../../components';
import {useItemForm} from '../useItemForm';
import {ItemFields} from './ItemFields';

interface Props {
  initialName?: string;
  /** Called before `onClose`. */
  onSaved: (itemId: string) => void;
  onClose: () => void;
}

/** Adds a stock item from inside another form. */
export function NewItemSheet({
  initialName,
  onSaved,
  onClose,
}: Props): ReactElement {
  const form = useItemForm(undefined, initialName);
  async function save(): Promise<void> {
    const fields = await form.check();
    if (!fields) return;
    await form.save(fields);
    onSaved(form.id);
    onClose();
  }
  return (
    <FormSheet
      title="New item"
      saveLabel="Add item"
      dirty={form.dirty}
      onSave={save}
      onClose={onClose}>
      <ItemFields form={form} autoFocus={!initialName} />
    </FormSheet>
  );
}
