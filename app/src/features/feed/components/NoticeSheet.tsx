import {gapOfNotice, type FeedNotice} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Column,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  Text,
} from '../../../components';
import {call} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';
import {countText, explain, RECORD_NAMES} from '../wording';
import {MatchBarista} from './MatchBarista';
import {MatchShift} from './MatchShift';

const RECORDS_SHOWN = 3;
const SCREENS = {
  orders: 'OrderDetail',
  shifts: 'ShiftDetail',
  feedback: 'FeedbackDetail',
} as const;

/** One cause of rejections or warnings: what it means, where it happened, and its cure. */
export function NoticeSheet({
  notice,
  onClose,
}: {
  notice: FeedNotice;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const action = useAction();
  const [matching, setMatching] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const {id, feed, code, rejected, dismissed, recordIds} = notice;
  const {title, effect, cure} = explain(notice);

  function startCure(): void {
    const gap = gapOfNotice(notice);
    if (!gap) return setMatching(true);
    onClose();
    if (gap.kind === 'recipe')
      navigation.navigate('ProductEditor', {id: gap.sent});
    else navigation.navigate('MatchName', gap);
  }

  function openRecord(recordId: string): void {
    onClose();
    navigation.navigate(SCREENS[feed], {id: recordId});
  }

  async function toggleDismissed(): Promise<void> {
    await call('dismissFeedNotice', {noticeId: id, dismissed: !dismissed});
    onClose();
  }

  if (matching) {
    const Match = code === 'unknown_staff' ? MatchBarista : MatchShift;
    return <Match notice={notice} onClose={onClose} />;
  }
  const shown = showsAll ? recordIds : recordIds.slice(0, RECORDS_SHOWN);
  return (
    <Sheet
      title={countText(notice)}
      onClose={onClose}
      footer={
        <>
          {action.error ? (
            <Notice tone="negative" message={action.error} />
          ) : null}
          {cure ? <Button label={cure} onPress={startCure} /> : null}
          <Button
            variant={cure ? 'plain' : 'outline'}
            label={dismissed ? 'Show again' : 'Dismiss'}
            busy={action.busy}
            onPress={() => action.run(toggleDismissed)}
          />
        </>
      }>
      <Column gap="xs">
        <Text bold>{title}</Text>
        <Text>{effect}</Text>
      </Column>
      {!cure && (
        <Column gap="xs">
          <Text variant="label" bold tone="muted">
            What the service was told
          </Text>
          <Text selectable variant="label" tone="muted">
            {notice.message}
            {rejected && recordIds.length > 0
              ? `\nReferences: ${recordIds.join(', ')}`
              : ''}
          </Text>
        </Column>
      )}
      {!rejected && shown.length > 0 && (
        <RowGroup>
          {shown.map(recordId => (
            <ListRow
              key={recordId}
              title={`Open ${RECORD_NAMES[feed]}`}
              subtitle={recordId}
              onPress={() => openRecord(recordId)}
            />
          ))}
          {shown.length < recordIds.length && (
            <Button
              variant="plain"
              label="Show more"
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
