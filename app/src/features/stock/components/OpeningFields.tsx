import type {Unit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Text, useFormat} from '../../../components';
import type {OpeningForm} from '../useOpeningStock';
import {MeasuredCostField, MeasuredQuantityField} from './MeasuredFields';

export function OpeningFields({
  form: {quantity, cost},
  unit,
  at,
}: {
  form: OpeningForm;
  unit: Unit;
  /** The time of the opening stock that is being corrected. */
  at?: string;
}): ReactElement {
  const format = useFormat();
  return (
    <>
      <Text variant="label" tone="muted">
        {at
          ? `What was on the shelf at the start (${format.dayTime(at)}), and what it cost. Everything since still counts.`
          : 'What is on the shelf now, and what it cost. No expense is booked.'}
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
