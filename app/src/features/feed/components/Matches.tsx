import type {FeedMatch} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ActionError,
  Button,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../../components';
import {call, useAll} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';

/** What the owner has matched, each with a way to undo it. */
export function Matches({
  matches,
}: {
  matches: FeedMatch[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  const action = useAction();
  const staff = useAll('listStaff').data;
  const hasMenuMatches = Boolean(useAll('listMatches').data?.length);
  if (matches.length === 0 && !hasMenuMatches) return null;

  async function undo({kind, sentId}: FeedMatch): Promise<void> {
    const agreed = await confirm({
      title: 'Undo this match?',
      message: `“${sentId}” becomes unknown again, and you can match it anew.`,
      confirmLabel: 'Undo match',
    });
    if (agreed)
      await action.run(() =>
        call('matchFeedId', {kind, sentId, matchedId: null}),
      );
  }

  return (
    <>
      <SectionHeading title="Matches" />
      <ActionError action={action} />
      <RowGroup>
        {hasMenuMatches && (
          <ListRow
            title="Matched names"
            subtitle="Products, sizes and options"
            onPress={() => navigation.navigate('Matches')}
          />
        )}
        {matches.map(match => {
          const {kind, sentId, matchedId: id} = match;
          const isStaff = kind === 'staff';
          return (
            <ListRow
              key={kind + sentId}
              title={
                isStaff
                  ? (staff?.find(one => one.id === id)?.displayName ??
                    'Barista')
                  : 'Shift'
              }
              subtitle={`Sent as “${sentId}”`}
              onPress={() =>
                navigation.navigate(isStaff ? 'BaristaDetail' : 'ShiftDetail', {
                  id,
                })
              }
              trailing={
                <Button
                  variant="plain"
                  label="Undo"
                  accessibilityLabel={`Undo the match of ${sentId}`}
                  onPress={() => undo(match)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
