import {field, nameKey, type Staff} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormSheet, TextField} from '../../../components';
import {useAll, useSave} from '../../../store';
import {useField} from '../../../utils/useField';

const schema = z.object({displayName: field.name});

/** Adds a barista, or renames the one given. */
export function StaffSheet({
  barista,
  onClose,
}: {
  barista?: Staff;
  onClose: () => void;
}): ReactElement {
  const save = useSave();
  const [opened] = useState(barista);
  const staff = useAll('listStaff').data ?? [];
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {displayName: opened?.displayName ?? ''},
  });
  const name = useField(control, 'displayName');
  const namesake = staff.find(
    ({id, displayName}) =>
      id !== opened?.id && nameKey(displayName) === nameKey(name.value),
  );
  const submit = handleSubmit(async input => {
    if (opened) await save('updateStaff', input, opened);
    else await save('createStaff', input);
    onClose();
  });
  return (
    <FormSheet
      title={opened ? 'Rename barista' : 'Add barista'}
      dirty={formState.isDirty}
      onSave={submit}
      onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="words"
        label="Name"
        hint={
          namesake && !formState.isSubmitting
            ? namesake.active
              ? 'Another barista has this name. Add an initial to tell them apart.'
              : 'A deactivated barista has this name. If they are back, reactivate them to keep their history.'
            : 'The barista tool shows this name.'
        }
        {...name}
      />
    </FormSheet>
  );
}
