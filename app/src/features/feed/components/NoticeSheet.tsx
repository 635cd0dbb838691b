import {gapOfNotice, type FeedNotice} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {ActionError, Button, RowGroup, Sheet, Text} from '../../../components';
import {call} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';
import {countText, explain} from '../wording';
import {MatchBarista} from './MatchBarista';
import {MatchShift} from './MatchShift';
import {RecordRow} from './RecordRow';

const RECORDS_SHOWN = 3;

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
  const {id, feed, code, dismissed, recordIds} = notice;
  const {title, effect, cure} = explain(notice);

  function startCure(): void {
    const gap = gapOfNotice(notice);
    if (!gap) return setMatching(true);
    onClose();
    if (gap.kind === 'recipe')
      navigation.navigate('ProductEditor', {id: gap.sent});
    else navigation.navigate('MatchName', gap);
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
      title={title}
      onClose={onClose}
      footer={
        <>
          <ActionError action={action} />
          {cure ? <Button label={cure} onPress={startCure} /> : null}
          <Button
            variant={cure ? 'plain' : 'outline'}
            label={dismissed ? 'Show again' : 'Dismiss'}
            busy={action.busy}
            onPress={() => action.run(toggleDismissed)}
          />
        </>
      }>
      <Text>{effect}</Text>
      {!cure && (
        <Text selectable variant="label" tone="muted">
          The service was told: {notice.message}
        </Text>
      )}
      <Text variant="label" bold tone="muted">
        {countText(notice)}
      </Text>
      {shown.length > 0 && (
        <RowGroup>
          {shown.map(recordId => (
            <RecordRow
              key={recordId}
              feed={feed}
              id={recordId}
              onLeave={onClose}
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
