import type {ProfitReport} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';

const FIRST_ITEMS = 3;

export function WithoutCost({
  items,
}: {
  items: ProfitReport['itemsWithoutCost'];
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const [most, setMost] = useState(FIRST_ITEMS);
  return (
    <>
      <SectionHeading title="Stock without a cost" />
      <Notice
        tone="warning"
        message={`${plural(items.length, 'item')} left the shelf at no cost, so the true profit is lower. Enter the missing delivery, or give the opening stock its cost.`}
      />
      <RowGroup>
        {items.slice(0, most).map(({itemId: id, name, unit, qty}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${format.quantity(qty, unit)} used`}
            onPress={() => navigation.navigate('ItemDetail', {id})}
          />
        ))}
        {items.length > most && (
          <Button
            variant="plain"
            label={`Show ${plural(items.length - most, 'more item')}`}
            onPress={() => setMost(Infinity)}
          />
        )}
      </RowGroup>
    </>
  );
}
