import type {Count} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  ListPage,
  ListRow,
  Row,
  StatusChip,
  WaitingChip,
  UnderlinedTabs,
  useFormat,
} from '../../../components';
import {useAll, usePaged, type Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {toneOfSign} from '../../../utils/theme';

const ORDERS = [
  {value: false, label: 'Newest'},
  {value: true, label: 'Biggest loss'},
];

function SessionRow({count}: {count: Marked<Count>}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, countedCount, itemCount, variance, corrected, waiting} = count;
  const isDraft = count.status === 'draft';
  return (
    <ListRow
      title={format.dayTime(count.finishedAt ?? count.startedAt)}
      subtitle={`${format.number(countedCount)} of ${format.number(itemCount)} counted`}
      value={format.signedMoney(variance)}
      valueTone={toneOfSign(variance)}
      valueNote="variance"
      onPress={() =>
        isDraft
          ? navigation.navigate('Count')
          : navigation.navigate('CountDetail', {id})
      }>
      {(isDraft || corrected || waiting) && (
        <Row wrap gap="xs">
          {isDraft && <StatusChip label="Draft" icon="edit" tone="accent" />}
          {corrected && (
            <StatusChip label="Corrected" icon="history" tone="muted" />
          )}
          {waiting && <WaitingChip />}
        </Row>
      )}
    </ListRow>
  );
}

export function CountsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [byLoss, setByLoss] = useState(false);
  const newest = usePaged('listCounts', {lines: false});
  // Ranking needs every count, not only the pages read so far.
  const needsAll = byLoss && newest.hasNextPage;
  const all = useAll('listCounts', needsAll ? {lines: false} : null);
  const query = needsAll ? all : newest;
  const counts = byLoss
    ? query.data?.slice().sort((a, b) => a.variance - b.variance)
    : query.data;
  const start = {
    label: newest.data?.some(count => count.status === 'draft')
      ? 'Resume inventory'
      : 'Start inventory',
    onPress: () => navigation.navigate('Count'),
  };
  const hasCounts = !!newest.data?.length;
  return (
    <ListPage
      title="Counts"
      query={query}
      items={counts}
      renderItem={count => <SessionRow count={count} />}
      toolbar={
        hasCounts && (
          <UnderlinedTabs
            label="Order"
            options={ORDERS}
            value={byLoss}
            onChange={setByLoss}
          />
        )
      }
      footer={hasCounts && <Button {...start} />}
      empty={{
        icon: 'fact-check',
        title: 'No counts yet',
        message: 'Count the shelves to see where the books are off.',
        action: start,
      }}
    />
  );
}
