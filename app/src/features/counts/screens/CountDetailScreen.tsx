import {byBiggestLoss, outcomeOf, sumBy} from '@coffee/domain';
import type {
  CountLine,
  CountOutcome,
  InventorySession,
  StockItem,
} from '@coffee/domain';
import {useMemo, type ReactElement} from 'react';
import {
  FigureCard,
  FigureGrid,
  ListPage,
  ListRow,
  Notice,
  WaitingChip,
  useFormat,
} from '../../../components';
import {useAll, useRead, type Marked} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {toneOfSign} from '../../../utils/theme';

const HEADINGS: Record<CountOutcome, string> = {
  short: 'Short, biggest loss first',
  over: 'Over',
  matched: 'As expected',
  uncounted: 'Not counted',
};

function Totals({count}: {count: Marked<InventorySession>}): ReactElement {
  const format = useFormat();
  const {variance, countedCount, itemCount, finishedAt, startedAt} = count;
  function side(label: string, outcome: CountOutcome): ReactElement {
    const lines = count.lines.filter(line => outcomeOf(line) === outcome);
    return (
      <FigureCard
        label={label}
        value={format.signedMoney(sumBy(lines, line => line.value ?? 0))}
        note={plural(lines.length, 'item')}
      />
    );
  }
  return (
    <>
      <FigureGrid>
        <FigureCard
          wide
          label="Variance"
          value={format.signedMoney(variance)}
          tone={toneOfSign(variance)}
          note={`${format.dayTime(finishedAt ?? startedAt)} · ${format.number(countedCount)} of ${format.number(itemCount)} counted`}>
          {count.waiting && <WaitingChip />}
        </FigureCard>
        {side('Short', 'short')}
        {side('Over', 'over')}
      </FigureGrid>
      {count.corrected && (
        <Notice message="Something from before this count was entered or changed afterwards. The balances stay as counted, and the variance has been corrected." />
      )}
    </>
  );
}

function LineRow({
  line: {expected, counted, difference, value},
  item: {id, name, unit},
}: {
  line: CountLine;
  item: StockItem;
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const open = (): void => navigation.push('ItemDetail', {id});
  if (counted === null || !difference) {
    const quantity = format.quantity(expected, unit);
    return <ListRow title={name} value={quantity} onPress={open} />;
  }
  return (
    <ListRow
      title={name}
      subtitle={`Counted ${format.number(counted)} of ${format.quantity(expected, unit)}`}
      value={format.signedMoney(value ?? 0)}
      valueTone={toneOfSign(difference)}
      valueNote={format.signedQuantity(difference, unit)}
      onPress={open}
    />
  );
}

export function CountDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useRead('getCount', useParams<'CountDetail'>());
  const stock = useAll('listStockItems');
  const count = query.data;
  const rows = useMemo(() => {
    const items = new Map(stock.data?.map(item => [item.id, item]));
    return [...(count?.lines ?? [])].sort(byBiggestLoss).flatMap(line => {
      const item = items.get(line.itemId);
      return item ? {line, item} : [];
    });
  }, [count, stock.data]);
  return (
    <ListPage
      title="Count"
      query={stock.data ? query : stock}
      items={rows}
      keyOf={({item}) => item.id}
      sectionOf={({line}) => HEADINGS[outcomeOf(line)]}
      renderItem={row => <LineRow {...row} />}
      header={count && <Totals count={count} />}
      empty={{
        icon: 'fact-check',
        title: 'This count has no items',
        action: {
          label: 'Add item',
          onPress: () => navigation.navigate('ItemForm'),
        },
      }}
    />
  );
}
