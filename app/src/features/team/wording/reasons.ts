import type {ReasonOrNone} from '@coffee/domain';

export const REASON_LABELS: Record<ReasonOrNone, string> = {
  wait: 'Wait',
  temperature: 'Temperature',
  taste: 'Taste',
  wrong_order: 'Wrong order',
  manner: 'Manner',
  value: 'Value',
  packaging: 'Packaging',
  none: 'No reason given',
};

export const ALL_REASONS = Object.keys(REASON_LABELS) as ReasonOrNone[];

export const reasonsText = (reasons: readonly ReasonOrNone[]): string =>
  reasons.map(reason => REASON_LABELS[reason]).join(', ');
