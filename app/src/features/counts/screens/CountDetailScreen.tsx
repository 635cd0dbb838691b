import {
  byBiggestLoss,
  needsAsking,
  outcomeOf,
  sumBy,
  toIso,
} from '@coffee/domain';
import type {CountLine, CountOutcome, Count, StockItem} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {
  FigureCard,
  FigureGrid,
  IconButton,
  ListPage,
  ListRow,
  Notice,
  WaitingChip,
  useFormat,
} from '../../../components';
import {useAll, useOnline, useRead, useShop, type Marked} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {toneOfSign} from '../../../utils/theme';
import {CorrectionSheet, type Correction} from '../components/CorrectionSheet';
import {Difference, Parts} from '../components/Outcome';
import {askMeaning} from '../recount';
import {useAreas, type Areas} from '../useAreas';

const HEADINGS: Record<CountOutcome, string> = {
  short: 'Short, biggest loss first',
  over: 'Over',
  matched: 'As expected',
  uncounted: 'Not counted',
};

function Totals({count}: {count: Marked<Count>}): ReactElement {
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
  line,
  item,
  areas,
  onCorrect,
}: {
  line: CountLine;
  item: StockItem;
  areas: Areas;
  onCorrect?: () => unknown;
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {expected, counted, difference, value} = line;
  const {id, name, unit} = item;
  const books = format.quantity(expected, unit, counted ?? 0);
  return (
    <ListRow
      title={name}
      subtitle={
        difference
          ? `Counted ${format.exactQuantity(counted ?? 0, unit)} of ${books}`
          : books
      }
      onPress={() => navigation.push('ItemDetail', {id})}
      trailing={
        onCorrect && (
          <IconButton
            icon="edit"
            label={`Correct ${name}`}
            onPress={onCorrect}
          />
        )
      }>
      <Parts {...{line, item, areas}} />
      {!!difference && (
        <Difference {...{difference, unit}} value={value ?? 0} />
      )}
    </ListRow>
  );
}

export function CountDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {now} = useShop();
  const online = useOnline();
  const [correction, setCorrection] = useState<Correction>();
  const query = useRead('getCount', useParams<'CountDetail'>());
  const stock = useAll('listStockItems');
  const areas = useAreas();
  const count = query.data;
  const rows = useMemo(() => {
    const items = new Map(stock.data?.map(item => [item.id, item]));
    return [...(count?.lines ?? [])].sort(byBiggestLoss).flatMap(line => {
      const item = items.get(line.itemId);
      return item ? {line, item} : [];
    });
  }, [count, stock.data]);

  async function correct(line: CountLine, item: StockItem): Promise<void> {
    if (!count?.finishedAt) return;
    const countedAt = line.countedAt ?? count.finishedAt;
    const left = line.counted ?? line.expected;
    const moved = left !== item.balance;
    const meaning = needsAsking({moved, since: countedAt, now: now(), online})
      ? await askMeaning(
          item,
          {
            mended: {countedAt, expected: left},
            recounted: {countedAt: toIso(now()), expected: item.balance},
          },
          format,
        )
      : 'mended';
    if (meaning === 'recounted') {
      navigation.navigate('Count', {search: item.name});
    } else if (meaning) {
      const moment = {countedAt, expected: line.expected};
      setCorrection({count, line, item, moment});
    }
  }

  return (
    <>
      <ListPage
        title="Count"
        query={stock.data ? query : stock}
        items={rows}
        keyOf={({item}) => item.id}
        sectionOf={({line}) => HEADINGS[outcomeOf(line)]}
        renderItem={row => (
          <LineRow
            {...row}
            areas={areas}
            onCorrect={
              count?.finishedAt ? () => correct(row.line, row.item) : undefined
            }
          />
        )}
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
      {correction && (
        <CorrectionSheet
          {...correction}
          onClose={() => setCorrection(undefined)}
        />
      )}
    </>
  );
}
