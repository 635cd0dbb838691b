import {
  field,
  type Feedback,
  type FeedbackQuery,
  type Period,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  EmptyState,
  FormPage,
  LoadState,
  Page,
  TextField,
} from '../../../components';
import {TO_REVIEW} from '../../../config';
import {failedWith} from '../../../services/api/ApiError';
import {usePaged, useRead, useSave, type Marked} from '../../../store';
import {messageOf} from '../../../utils/errors';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {dismissToast, toast} from '../../../utils/toast';
import {CoachButton} from '../components/CoachButton';
import {FeedbackFacts} from '../components/FeedbackFacts';

/** The next older one that is not reviewed, or else the newest that was passed over. */
function nextAfter(
  current: Feedback,
  list: readonly Feedback[],
): Feedback | undefined {
  const waiting = list.filter(one => !one.reviewed && one.id !== current.id);
  return waiting.find(one => one.createdAt <= current.createdAt) ?? waiting[0];
}

function Review({
  feedback,
  next,
  period,
}: {
  feedback: Marked<Feedback>;
  next: Feedback | undefined;
  period: Period | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  const save = useSave();
  /** The note as typed, and the record that it was typed on. */
  const [typed, setTyped] = useState<{text: string; on: Feedback}>();
  const note = field.note.safeParse(typed?.text ?? '');
  const dirty = !!typed && typed.text.trim() !== (typed.on.note ?? '');

  async function store(reviewed: boolean): Promise<Feedback> {
    const record = dirty ? typed.on : feedback;
    const changes = {reviewed, ...(dirty && {note: typed.text.trim() || null})};
    const {reply} = await save('updateFeedback', changes, record);
    setTyped(undefined);
    return reply ?? {...record, ...changes};
  }

  async function markReviewed(): Promise<void> {
    const saved = await store(true);
    toast(next ? 'Reviewed. Here is the next one.' : 'Marked reviewed', {
      label: 'Undo',
      onPress: async () => {
        await save('updateFeedback', {reviewed: false}, saved);
        if (next && navigation.isFocused())
          navigation.setParams({id: saved.id});
      },
    });
    if (next) navigation.setParams({id: next.id});
    else navigation.goBack();
  }

  async function saveNote(): Promise<void> {
    await store(true);
    toast('Note saved');
  }

  const main = !feedback.reviewed
    ? {saveLabel: 'Mark reviewed', onSave: markReviewed}
    : dirty
      ? {saveLabel: 'Save note', onSave: saveNote}
      : {saveLabel: 'Mark not reviewed', onSave: () => store(false)};

  return (
    <FormPage
      title="Feedback"
      dirty={dirty}
      saveDisabled={!note.success}
      {...main}>
      <FeedbackFacts feedback={feedback} period={period} />
      <TextField
        multiline
        label="Private note"
        hint="Optional. Only you see it."
        value={typed?.text ?? feedback.note ?? ''}
        error={note.error?.issues[0]?.message}
        onChange={text => {
          // Undo goes back to the one before, which would drop this note.
          dismissToast();
          setTyped({text, on: typed?.on ?? feedback});
        }}
      />
      <CoachButton feedback={feedback} />
    </FormPage>
  );
}

export function FeedbackDetailScreen(): ReactElement {
  const {id, among = TO_REVIEW} = useParams<'FeedbackDetail'>();
  const query = useRead('getFeedback', {id});
  const list = usePaged('listFeedback', among).data ?? [];
  const feedback =
    query.data ??
    (query.isPending ? list.find(one => one.id === id) : undefined);
  const {from, to}: FeedbackQuery = among;
  if (failedWith(query.error, 'not_found')) {
    return (
      <Page title="Feedback">
        <EmptyState
          icon="remove-circle-outline"
          title="No longer here"
          message={messageOf(query.error)}
        />
      </Page>
    );
  }
  if (feedback) {
    return (
      <Review
        key={id}
        feedback={feedback}
        next={nextAfter(feedback, list)}
        period={from && to ? {from, to} : undefined}
      />
    );
  }
  return (
    <Page title="Feedback">
      <LoadState query={query}>{() => null}</LoadState>
    </Page>
  );
}
