import type {ReactElement} from 'react';
import {
  Card,
  Fill,
  IconBadge,
  IconButton,
  Row,
  StatusChip,
  Text,
  WAITING,
  type Status,
} from '../../../components';
import type {Edit} from '../../../services/sync/edit';
import {canDiscard} from '../../../services/sync/resolutions';
import {useOwnersVersion} from '../../../store';
import {useWorkspace} from '../../../store/session';
import {discardAfterAsking} from '../useChoices';
import {useWords} from '../useWords';
import {subjectOf, wordingOf} from '../wording';
import {Problem} from './Problem';

const HELD: Status = {
  label: 'Held back by an earlier edit',
  icon: 'pause',
  tone: 'warning',
};
const STUCK: Status = {
  label: 'Needs attention',
  icon: 'error-outline',
  tone: 'negative',
};

export function EditCard({
  edit: stored,
  held,
}: {
  edit: Edit;
  held: boolean;
}): ReactElement {
  const workspace = useWorkspace();
  const edit = useOwnersVersion(stored);
  const words = useWords(edit);
  const {icon, action} = wordingOf(edit);
  const subject = subjectOf(edit, words);
  const name = `${action}: ${subject}`;
  return (
    <Card accessibilityLabel={name}>
      <Row gap="md">
        <IconBadge name={icon} size={36} />
        <Fill>
          <Text bold>{action}</Text>
          <Text variant="label" tone="muted">
            {subject}
          </Text>
        </Fill>
        {!edit.problem && canDiscard(edit) && (
          <IconButton
            icon="delete-outline"
            label={`Discard ${name}`}
            onPress={() => discardAfterAsking(workspace, edit)}
          />
        )}
      </Row>
      <Row wrap spread>
        <StatusChip {...(edit.problem ? STUCK : held ? HELD : WAITING)} />
        <Text variant="caption" tone="muted">
          {[words.otherShopName, words.time(edit.at)]
            .filter(Boolean)
            .join(', ')}
        </Text>
      </Row>
      {edit.problem && <Problem edit={edit} words={words} />}
    </Card>
  );
}
