import type {ProfitReport} from '@coffee/domain';
import {type ReactElement} from 'react';
import {
  FirstRows,
  ListRow,
  Notice,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';

export function WithoutCost({
  items,
}: {
  items: ProfitReport['itemsWithoutCost'];
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  return (
    <>
      <SectionHeading title="Stock without a cost" />
      <Notice
        tone="warning"
        message={`${plural(items.length, 'item')} left the shelf at no cost, so the true profit is lower. Enter the missing delivery, or give the opening stock its cost.`}
      />
      <FirstRows noun="item">
        {items.map(({itemId: id, name, unit, qty}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${format.quantity(qty, unit)} used`}
            onPress={() => navigation.navigate('ItemDetail', {id})}
          />
        ))}
      </FirstRows>
    </>
  );
}
