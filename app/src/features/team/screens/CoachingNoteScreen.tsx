import {noteInput, REASONS, type CoachingNote} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {
  Column,
  DateField,
  FilterChips,
  FormPage,
  LoadState,
  Page,
  showRefusedFields,
  Text,
  TextField,
  useFormat,
} from '../../../components';
import {useAll, useOpened, useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {TiedRatings} from '../components/TiedRatings';
import type {NoteStart} from '../routes';
import {REASON_LABELS} from '../wording/reasons';

const schema = noteInput.omit({id: true, staffId: true}).required();

function NoteForm({
  start,
  note,
}: {
  start: NoteStart;
  note?: CoachingNote;
}): ReactElement {
  const navigation = useAppNavigation();
  const {today} = useFormat();
  const save = useSave();
  const {staffId} = start;
  const barista = useAll('listStaff').data?.find(({id}) => id === staffId);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      text: note?.text ?? '',
      date: note?.date ?? today,
      reason: start.reason ?? null,
      feedbackIds: start.feedbackIds ?? [],
    },
  });
  const {control} = form;
  const reason = useField(control, 'reason');

  const submit = form.handleSubmit(async fields => {
    if (note) await save('updateNote', fields, note);
    else await save('createNote', {...fields, staffId});
    toast('Note saved');
    navigation.goBack();
  });

  async function remove(saved: CoachingNote): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this note?',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await save('deleteNote', {}, saved);
    toast('Note deleted');
    navigation.goBack();
  }

  return (
    <FormPage
      title="Coaching note"
      dirty={form.formState.isDirty}
      remove={note && {label: 'Delete note', onPress: () => remove(note)}}
      onSave={() => submit().catch(error => showRefusedFields(form, error))}>
      {barista && <Text variant="title">{barista.displayName}</Text>}
      <TextField
        multiline
        autoFocus={!note}
        label="Note"
        hint="What you talked about or agreed. Only you see it."
        {...useField(control, 'text')}
      />
      <DateField label="Date" {...useField(control, 'date')} />
      <Column gap="xs">
        <Text variant="label" bold>
          Reason, if any
        </Text>
        <FilterChips
          label="Reason"
          options={REASONS.map(value => ({value, label: REASON_LABELS[value]}))}
          value={reason.value}
          onChange={next =>
            reason.onChange(next === reason.value ? null : next)
          }
        />
      </Column>
      <TiedRatings staffId={staffId} {...useField(control, 'feedbackIds')} />
    </FormPage>
  );
}

export function CoachingNoteScreen(): ReactElement {
  const params = useParams<'CoachingNote'>();
  const saved = useOpened('getNote', 'id' in params ? params : null);
  if (!('id' in params)) return <NoteForm start={params} />;
  if (saved.data) return <NoteForm start={saved.data} note={saved.data} />;
  return (
    <Page title="Coaching note">
      <LoadState query={saved}>{() => null}</LoadState>
    </Page>
  );
}
