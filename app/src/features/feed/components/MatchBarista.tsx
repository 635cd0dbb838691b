import {field, LIMITS, type FeedNotice} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormSheet, PickerField, TextField} from '../../../components';
import {call, newId, useAll} from '../../../store';
import {useField} from '../../../utils/useField';

const NEW = 'new';

const schema = z
  .object({staffId: field.anyId, displayName: field.text(LIMITS.nameLength)})
  .refine(({staffId, displayName}) => staffId !== NEW || displayName, {
    path: ['displayName'],
    error: 'Enter a name',
  });

/** Asks who an unknown barista is: one of the staff, or someone to add. */
export function MatchBarista({
  notice: {subject: sentId},
  onClose,
}: {
  notice: FeedNotice;
  onClose: () => void;
}): ReactElement {
  const staff = useAll('listStaff').data ?? [];
  const [addedId] = useState(newId);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {staffId: '', displayName: ''},
  });
  const barista = useField(control, 'staffId');
  const name = useField(control, 'displayName');
  const submit = handleSubmit(async ({staffId, displayName}) => {
    if (staffId === NEW) await call('createStaff', {id: addedId, displayName});
    const matchedId = staffId === NEW ? addedId : staffId;
    await call('matchFeedId', {kind: 'staff', sentId, matchedId});
    onClose();
  });
  return (
    <FormSheet
      title="Match the barista"
      dirty={name.value !== ''}
      onSave={submit}
      onClose={onClose}>
      <PickerField
        label="Barista"
        hint={`The service calls them “${sentId}”.`}
        options={[
          ...staff.map(({id, displayName, active}) => ({
            value: id,
            label: displayName,
            detail: active ? undefined : 'Deactivated',
          })),
          {value: NEW, label: 'Someone new'},
        ]}
        {...barista}
      />
      {barista.value === NEW && (
        <TextField autoFocus autoCapitalize="words" label="Name" {...name} />
      )}
    </FormSheet>
  );
}
