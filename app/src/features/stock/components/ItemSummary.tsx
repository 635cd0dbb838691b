import type {StockItem} from '@coffee/domain';
import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  FigureCard,
  FigureGrid,
  KeyValue,
  Notice,
  Row,
  useFormat,
  useTapForExact,
} from '../../../components';
import {useRead, type Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {useCover} from '../../ordering';
import {BatchSheet} from '../batches/BatchSheet';
import type {ItemActions} from '../useItemActions';
import {daysLeftText, ESTIMATED} from '../wording';
import {CostCorrectionSheet} from './CostCorrectionSheet';
import {balanceTone, ItemChips} from './ItemChips';
import {OpeningSheet} from './OpeningSheet';
import {WasteSheet} from './WasteSheet';

interface Props {
  item: Marked<StockItem>;
  actions: ItemActions;
}

/** An item's figures, and what can be done about them. */
export function ItemSummary({item, actions}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {sheet, open, close} = actions;
  const {id, unit, balance, archived} = item;
  const estimate = item.estimated ? ESTIMATED : undefined;
  const dailyUse = useRead('getUsageReport').data?.items.find(
    one => one.itemId === id,
  )?.dailyUse;
  const {daysLeft, onOrder} = useCover()(item);
  const pace = [
    dailyUse &&
      `${daysLeftText(balance, daysLeft)} at about ${format.quantity(dailyUse, unit)} a day`,
    onOrder && `${format.exactQuantity(onOrder, item)} on order`,
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <>
      {archived && (
        <Notice
          tone="muted"
          message="This item is archived. Sales write none of it off."
          action={{label: 'Restore', onPress: actions.restore}}
        />
      )}
      <FigureGrid>
        <FigureCard
          wide
          label="Balance"
          {...useTapForExact(balance, item, item.minLevel)}
          tone={balanceTone(item)}
          note={pace || undefined}>
          <ItemChips item={item} />
        </FigureCard>
        <FigureCard
          label="Value"
          value={format.money(item.value)}
          note={estimate}
        />
        <FigureCard
          label="Average cost"
          value={format.unitCost(item.avgCost, unit)}
          note={estimate}
        />
      </FigureGrid>
      {balance < 0 && !archived && (
        <Notice
          tone="warning"
          message="More was used than was booked in. Register the missing delivery, or count the item."
          action={{
            label: 'Count it',
            onPress: () => navigation.navigate('Count', {search: item.name}),
          }}
        />
      )}
      {!archived && (
        <Row wrap>
          {item.batchRecipe && (
            <Button
              label="Make a batch"
              style={styles.action}
              onPress={() => open('batch')}
            />
          )}
          {item.canOpen && (
            <Button
              variant={item.batchRecipe ? 'outline' : 'solid'}
              label="Add opening stock"
              style={styles.action}
              onPress={() => open('opening')}
            />
          )}
          <Button
            variant={item.canOpen || item.batchRecipe ? 'outline' : 'solid'}
            label="Record waste"
            style={styles.action}
            onPress={() => open('waste')}
          />
          {(!item.canOpen || item.avgCost > 0) && (
            <Button
              variant="outline"
              label="Correct cost"
              style={styles.action}
              onPress={() => open('cost')}
            />
          )}
        </Row>
      )}
      {sheet === 'waste' && <WasteSheet item={item} onClose={close} />}
      {sheet === 'batch' && item.batchRecipe && (
        <BatchSheet item={item} recipe={item.batchRecipe} onClose={close} />
      )}
      {sheet === 'opening' && <OpeningSheet item={item} onClose={close} />}
      {sheet === 'cost' && <CostCorrectionSheet item={item} onClose={close} />}
    </>
  );
}

export function ItemFacts({
  item,
  actions: {usedIn, open},
}: Props): ReactElement {
  const format = useFormat();
  const {unit, minLevel, packs, lastCountedAt, opening} = item;
  return (
    <Card>
      <KeyValue label="Name" value={item.name} />
      <KeyValue label="Unit" value={format.unitName(unit)} />
      <KeyValue
        label="Minimum level"
        value={
          minLevel > 0
            ? format.exactQuantity(minLevel, unit, item.minMeasure)
            : 'None'
        }
      />
      {packs.map(({name, qty, measure}) => (
        <KeyValue
          key={name}
          label={`1 ${name}`}
          value={format.exactQuantity(qty, unit, measure)}
        />
      ))}
      {!!item.shelfLifeDays && (
        <KeyValue
          label="Shelf life"
          value={plural(item.shelfLifeDays, 'day')}
        />
      )}
      {item.batchRecipe && (
        <KeyValue
          label="Usual yield"
          value={format.exactQuantity(item.batchRecipe.qty, unit)}
        />
      )}
      <KeyValue
        label="Last counted"
        value={lastCountedAt ? format.dayTime(lastCountedAt) : 'Never'}
      />
      {usedIn && (
        <KeyValue label="Used in" value={usedIn.join(', ') || 'No recipe'} />
      )}
      {opening && !item.canOpen && (
        <>
          <KeyValue
            label="Opening stock"
            value={
              opening.undone
                ? 'Undone'
                : `${format.exactQuantity(opening.qty, unit)} · ${format.day(format.dateOf(opening.at))}`
            }
          />
          <Button
            variant="outline"
            label="Correct opening stock"
            onPress={() => open('opening')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({action: {flexGrow: 1, maxWidth: '100%'}});
