import {MOST_TIED_RATINGS, type Feedback} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Column,
  IconButton,
  ListRow,
  PickerSheet,
  RowGroup,
  Text,
  useFormat,
  type Format,
} from '../../../components';
import {FEEDBACK_PAGE} from '../../../config';
import {failedWith} from '../../../services/api/ApiError';
import {usePaged, useRead} from '../../../store';
import {plural} from '../../../utils/plural';

const summaryOf = ({rating, createdAt}: Feedback, format: Format): string =>
  `${plural(rating, 'star')} · ${format.dayTime(createdAt)}`;

function TiedRating({
  id,
  onRemove,
}: {
  id: string;
  onRemove: () => void;
}): ReactElement {
  const format = useFormat();
  const {data, error} = useRead('getFeedback', {id});
  const missing = failedWith(error, 'not_found')
    ? 'A withdrawn rating'
    : 'A rating';
  const title = data ? summaryOf(data, format) : missing;
  return (
    <ListRow
      title={title}
      subtitle={data?.comment ?? undefined}
      trailing={
        <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
      }
    />
  );
}

interface Props {
  staffId: string;
  value: string[];
  onChange: (ids: string[]) => void;
}

/** The ratings that a note is about. More are chosen from the barista's latest, the negative ones first. */
export function TiedRatings({
  staffId,
  value,
  onChange,
}: Props): ReactElement | null {
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const limit = FEEDBACK_PAGE;
  const latest = [
    ...(usePaged('listFeedback', {staffId, negative: true, limit}).data ?? []),
    ...(usePaged('listFeedback', {limit}).data ?? []),
  ].filter(one => one.staffId === staffId && !value.includes(one.id));
  const offered = [...new Map(latest.map(one => [one.id, one])).values()];
  if (value.length + offered.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="label" bold>
        Ratings that it is about
      </Text>
      {value.length > 0 && (
        <RowGroup>
          {value.map(id => (
            <TiedRating
              key={id}
              id={id}
              onRemove={() => onChange(value.filter(other => other !== id))}
            />
          ))}
        </RowGroup>
      )}
      {offered.length > 0 && value.length < MOST_TIED_RATINGS && (
        <Button
          variant="outline"
          icon="add"
          label="Add a rating"
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <PickerSheet
          title="Add a rating"
          options={offered.map(one => ({
            value: one.id,
            label: summaryOf(one, format),
            detail: one.comment ?? undefined,
          }))}
          onChange={id => onChange([...value, id])}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
