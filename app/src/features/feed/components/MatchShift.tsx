import {addDays, field, type FeedNotice} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormSheet, PickerField, useFormat} from '../../../components';
import {call, useRead} from '../../../store';
import {useField} from '../../../utils/useField';

const schema = z.object({matchedId: field.anyId});
const SHIFTS_OFFERED = 30;

/** Asks which shift an unknown one is, among those up to the day after its latest order. */
export function MatchShift({
  notice: {
    subject: sentId,
    recordIds: [orderId],
  },
  onClose,
}: {
  notice: FeedNotice;
  onClose: () => void;
}): ReactElement {
  const format = useFormat();
  const placedAt = useRead('getOrder', orderId ? {id: orderId} : null).data
    ?.placedAt;
  const to = addDays(placedAt ? format.dateOf(placedAt) : format.today, 1);
  const shifts =
    useRead('listShifts', {to, limit: SHIFTS_OFFERED}).data?.items ?? [];
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {matchedId: ''},
  });
  const shift = useField(control, 'matchedId');
  const submit = handleSubmit(async ({matchedId}) => {
    await call('matchFeedId', {kind: 'shifts', sentId, matchedId});
    onClose();
  });
  return (
    <FormSheet
      title="Match the shift"
      dirty={false}
      onSave={submit}
      onClose={onClose}>
      <PickerField
        label="Shift"
        hint={
          placedAt &&
          `The latest order for “${sentId}”: ${format.dayTime(placedAt)}`
        }
        options={shifts.map(({id, staffName, openedAt}) => ({
          value: id,
          label: `${staffName} · ${format.dayTime(openedAt)}`,
        }))}
        {...shift}
      />
    </FormSheet>
  );
}
