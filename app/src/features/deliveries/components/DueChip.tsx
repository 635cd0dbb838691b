import {isOverdue, owedOn, type Delivery} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StatusChip, useFormat} from '../../../components';

/** When a delivery has to be paid, while anything is owed on it. */
export function DueChip({delivery}: {delivery: Delivery}): ReactElement | null {
  const format = useFormat();
  if (!delivery.dueDate || owedOn(delivery) === 0) return null;
  const day = format.day(delivery.dueDate);
  return isOverdue(delivery, format.today) ? (
    <StatusChip
      label={`Overdue: ${day}`}
      icon="error-outline"
      tone="negative"
    />
  ) : (
    <StatusChip label={`Due: ${day}`} icon="schedule" tone="muted" />
  );
}
