import {REASONS, type Period, type ReasonOrNone} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  HorizontalBars,
  SectionHeading,
  Text,
  useFormat,
  type Bar,
} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {REASON_LABELS} from '../wording/reasons';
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
  const isGiven = (reason: ReasonOrNone): boolean =>
    reasons[reason] + before.reasons[reason] > 0;
  const barOf = (reason: ReasonOrNone): Omit<Required<Bar>, 'tone'> => ({
    label: REASON_LABELS[reason],
    value: reasons[reason],
    text:
      format.number(reasons[reason]) +
      (compares ? `, was ${format.number(before.reasons[reason])}` : ''),
    onPress: () =>
      navigation.push('FeedbackList', {period, staffId, drink, reason}),
  });
  const bars = REASONS.filter(isGiven)
    .map(barOf)
    .sort((a, b) => b.value - a.value);
  // Many ratings have no comment, so this bar would dwarf the rest.
  const none = barOf('none');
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
        {bars.length > 0 && <HorizontalBars bars={bars} />}
        {none.value > 0 && (
          <Button
            variant="plain"
            label={`${none.label}: ${none.text}`}
            onPress={none.onPress}
          />
        )}
        <Text variant="caption" tone="muted">
          Includes reasons suggested from comments in English. A rating can have
          several.
        </Text>
      </Card>
    </>
  );
}
