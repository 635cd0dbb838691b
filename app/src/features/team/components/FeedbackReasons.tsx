import {REASONS, type Feedback, type Reason} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Card,
  FilterChip,
  Notice,
  Row,
  StatusChip,
  Text,
} from '../../../components';
import {useSave} from '../../../store';
import {messageOf} from '../../../utils/errors';
import {REASON_LABELS} from '../wording/reasons';

const SOURCES = {
  owner: 'Chosen by you.',
  service: 'Sent by your pre-order service. Tap to change.',
  suggested: 'Guessed from the comment. Tap to change.',
};

/** What a negative rating is about. A tap saves at once. */
export function FeedbackReasons({
  feedback,
}: {
  feedback: Feedback;
}): ReactElement {
  const save = useSave();
  const [error, setError] = useState<string>();
  /** The choice being saved, for a quick second tap to build on. */
  const [saving, setSaving] = useState<Reason[]>();
  const {reasonsFrom, comment} = feedback;
  const reasons = saving ?? feedback.reasons;

  async function toggle(tapped: Reason): Promise<void> {
    setError(undefined);
    const next = REASONS.filter(
      reason => reasons.includes(reason) !== (reason === tapped),
    );
    setSaving(next);
    try {
      await save('updateFeedback', {reasons: next}, feedback);
    } catch (failure) {
      setError(messageOf(failure));
    }
    setSaving(latest => (latest === next ? undefined : latest));
  }

  return (
    <Card accessibilityLabel="Reasons">
      <Row spread wrap style={{minHeight: 26}}>
        <Text bold>Reasons</Text>
        {reasonsFrom === 'suggested' && (
          <StatusChip label="Suggested" icon="lightbulb" tone="muted" />
        )}
      </Row>
      <Row wrap style={{rowGap: 0}}>
        {REASONS.map(reason => (
          <FilterChip
            key={reason}
            label={REASON_LABELS[reason]}
            selected={reasons.includes(reason)}
            onPress={() => toggle(reason)}
          />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {reasonsFrom
          ? SOURCES[reasonsFrom]
          : comment
            ? 'Tap any that apply. Reasons are suggested for English comments only.'
            : 'Tap any that apply.'}
      </Text>
      {error ? <Notice tone="negative" message={error} /> : null}
    </Card>
  );
}
