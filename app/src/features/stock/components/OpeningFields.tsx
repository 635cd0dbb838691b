import type {Unit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Text} from '../../../components';
import type {OpeningStock} from '../useOpeningStock';
import {MeasuredCostField, MeasuredQuantityField} from './MeasuredFields';

export function OpeningFields({
  opening: {quantity, cost},
  unit,
}: {
  opening: OpeningStock;
  unit: Unit;
}): ReactElement {
  return (
    <>
      <Text variant="label" tone="muted">
        What is on the shelf now, and what it cost. No expense is booked.
      </Text>
      <MeasuredQuantityField
        label="Opening quantity"
        unit={unit}
        input={quantity}
      />
      <MeasuredCostField input={cost} qty={quantity.value} />
    </>
  );
}
