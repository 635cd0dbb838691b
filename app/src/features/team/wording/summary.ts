import {formatDate, isImproving, REASONS} from '@coffee/domain';
import type {BaristaFigures, Period, ReasonCounts} from '@coffee/domain';
import {plural} from '../../../utils/plural';
import {REASON_LABELS} from './reasons';
import {percent, scoreText} from './scores';

const MOST_LISTED = 3;

const section = (title: string, lines: string[]): string[] =>
  lines.length > 0 ? ['', title, ...lines.slice(0, MOST_LISTED)] : [];

/** What a barista is sent of a period: their own figures, and nothing about anyone else. */
export function summaryText(
  barista: BaristaFigures,
  {from, to}: Period,
  praise: readonly string[],
  reasons: ReasonCounts['reasons'] | undefined,
): string {
  const {displayName, orderCount, negativeShare, trend} = barista;
  const complaints = REASONS.map(reason => ({
    reason,
    count: reasons?.[reason] ?? 0,
  }))
    .filter(({count}) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({reason, count}) => `${REASON_LABELS[reason]}: ${count}`);
  return [
    `${displayName}, ${formatDate(from)} – ${formatDate(to)}`,
    '',
    `You served ${plural(orderCount, 'order')}.`,
    `Customers gave you ${scoreText(barista)}, and ${percent(1 - (negativeShare ?? 0))} gave 4 or 5 stars.`,
    ...(isImproving(trend) ? ['Your ratings have clearly gone up.'] : []),
    ...section(
      'What customers liked',
      praise.map(comment => `“${comment}”`),
    ),
    ...section('What complaints were about', complaints),
  ].join('\n');
}
