import type {Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Card,
  HorizontalBars,
  SectionHeading,
  Text,
  useFormat,
} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {ALL_REASONS, REASON_LABELS} from '../wording/reasons';
import {periodName} from './PeriodMenu';

interface Props {
  period: Period;
  staffId?: string;
  drink?: {productId: string; name: string};
}

/** What the negative ratings of the shop, a barista or a drink were about. Each reason opens its comments. */
export function ReasonsCard({
  period,
  staffId,
  drink,
}: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  const report = useRead('getReasonsReport', {
    ...period,
    staffId,
    productId: drink?.productId,
  }).data;
  if (!report || report.negativeCount + report.before.negativeCount === 0)
    return null;
  const {reasons, before} = report;
  const compares = before.ratingCount > 0;
  const given = ALL_REASONS.filter(
    reason => reasons[reason] + before.reasons[reason] > 0,
  ).sort(
    (a, b) =>
      Number(a === 'none') - Number(b === 'none') || reasons[b] - reasons[a],
  );
  return (
    <>
      <SectionHeading title="What customers complain of" />
      <Card>
        <Text variant="label" tone="muted">
          {`${periodName(period, format)}: ${format.number(report.negativeCount)} negative of ${plural(report.ratingCount, 'rating')}. `}
          {compares
            ? `Before that (${format.period(before)}): ${format.number(before.negativeCount)} of ${format.number(before.ratingCount)}.`
            : 'The period before has no ratings.'}
        </Text>
        <HorizontalBars
          bars={given.map(reason => ({
            label: REASON_LABELS[reason],
            value: reasons[reason],
            text:
              format.number(reasons[reason]) +
              (compares
                ? `, was ${format.number(before.reasons[reason])}`
                : ''),
            tone: reason === 'none' ? 'muted' : 'accent',
            onPress: () =>
              navigation.push('FeedbackList', {period, staffId, drink, reason}),
          }))}
        />
        <Text variant="caption" tone="muted">
          Includes reasons suggested from comments in English. A rating can have
          several.
        </Text>
      </Card>
    </>
  );
}
