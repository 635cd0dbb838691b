import {noteSides, type CoachingNote, type Reason} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Card,
  KeyValue,
  Row,
  SectionHeading,
  Text,
  useFormat,
  WAITING,
} from '../../../components';
import {useRead, type Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {useNotes} from '../useNotes';
import {explainNote, noteStatuses} from '../wording/findings';
import {REASON_LABELS} from '../wording/reasons';
import {scoreText} from '../wording/scores';
import {Chips} from './Chips';

const AT_FIRST = 2;

function Complaints({
  note: {staffId, date},
  reason,
}: {
  note: CoachingNote;
  reason: Reason;
}): ReactElement | null {
  const {earlier, recent} = noteSides(date);
  const before = useRead('getRatingsReport', {
    ...earlier,
    staffId,
    reason,
  }).data;
  const after = useRead('getRatingsReport', {...recent, staffId, reason}).data;
  if (!before || !after) return null;
  return (
    <KeyValue
      label="Such complaints"
      value={`${before.ratingCount} before, ${after.ratingCount} after`}
    />
  );
}

function Outcome({note}: {note: CoachingNote}): ReactElement | null {
  const {today} = useFormat();
  const {staffId, date, reason} = note;
  const change = useRead('getCoachingReport', {staffId, date}).data;
  if (!change) return null;
  const isOver = change.recent.to < today;
  return (
    <>
      {change.standing !== 'too_few' && (
        <>
          <Chips statuses={noteStatuses(change)} />
          <KeyValue label="4 weeks before" value={scoreText(change.earlier)} />
          <KeyValue
            label={isOver ? '4 weeks after' : 'Since'}
            value={scoreText(change.recent)}
          />
          {reason && <Complaints note={note} reason={reason} />}
        </>
      )}
      <Text variant="label" tone="muted">
        {explainNote(change, isOver)}
      </Text>
    </>
  );
}

function NoteCard({note}: {note: Marked<CoachingNote>}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {id, date, text, reason, feedbackIds} = note;
  return (
    <Card onPress={() => navigation.navigate('CoachingNote', {id})}>
      <Row spread wrap>
        <Text variant="label" tone="muted">
          {[
            format.day(date),
            reason && REASON_LABELS[reason],
            feedbackIds.length > 0 && plural(feedbackIds.length, 'rating'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Chips statuses={note.waiting ? [WAITING] : []} />
      </Row>
      <Text numberOfLines={6}>{text}</Text>
      <Outcome note={note} />
    </Card>
  );
}

/** The owner's private notes on a barista, each with the ratings before and after it. */
export function Coaching({staffId}: {staffId: string}): ReactElement {
  const navigation = useAppNavigation();
  const notes = useNotes(staffId);
  const [all, setAll] = useState(false);
  return (
    <>
      <SectionHeading
        title="Coaching"
        action={{
          label: 'Add note',
          onPress: () => navigation.navigate('CoachingNote', {staffId}),
        }}
      />
      {notes.length === 0 && (
        <Text variant="label" tone="muted">
          Note a talk or a training, and see here whether ratings changed after
          it.
        </Text>
      )}
      {notes.slice(0, all ? undefined : AT_FIRST).map(note => (
        <NoteCard key={note.id} note={note} />
      ))}
      {!all && notes.length > AT_FIRST && (
        <Button
          variant="plain"
          label={`Show all ${notes.length} notes`}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
