import {FEWEST_TO_COMPARE} from '@coffee/domain';
import type {BaristaFigures, DrinkFigures, Period} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Card,
  FigureCard,
  FigureGrid,
  KeyValue,
  RowGroup,
  SectionHeading,
  Text,
  useFormat,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {Chips} from './Chips';
import {SpreadCard} from './SpreadCard';
import {oneDecimal} from '../wording/scores';
import {
  explainStanding,
  NEEDS_HELP,
  standingStatuses,
  TOO_FEW,
  VERDICTS,
} from '../wording/findings';
import {Coaching} from './Coaching';
import {PeriodHeading} from './PeriodHeading';
import {Praise} from './Praise';
import {DayParts} from './DayParts';
import {ReasonsCard} from './ReasonsCard';
import {ScoreRow} from './ScoreRow';
import {TrendCard} from './TrendCard';

interface Props {
  barista: BaristaFigures;
  drinks: DrinkFigures[];
  period: Period;
}

const DRINKS_AT_FIRST = 5;

function Drinks({barista, drinks, period}: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const [all, setAll] = useState(false);
  const made = drinks
    .flatMap(drink =>
      drink.baristas
        .filter(({staffId}) => staffId === barista.staffId)
        .map(own => ({drink, own, small: own.ratingCount < FEWEST_TO_COMPARE})),
    )
    .sort(
      (a, b) =>
        Number(b.own.needsHelp) - Number(a.own.needsHelp) ||
        Number(a.small) - Number(b.small) ||
        (a.own.averageRating ?? 0) - (b.own.averageRating ?? 0),
    );
  if (made.length === 0) return null;
  return (
    <>
      <PeriodHeading title="By drink, lowest first" period={period} />
      <RowGroup>
        {(all ? made : made.slice(0, DRINKS_AT_FIRST)).map(
          ({drink: {productId, name, verdict}, own, small}) => (
            <ScoreRow
              key={productId}
              title={name}
              score={own}
              others={own.others}
              statuses={[
                ...(verdict === 'weak' ? VERDICTS.weak : []),
                ...(own.needsHelp ? [NEEDS_HELP] : []),
                ...(small ? [TOO_FEW] : []),
              ]}
              onPress={() =>
                navigation.navigate('DrinkDetail', {productId, period})
              }
            />
          ),
        )}
      </RowGroup>
      {!all && made.length > DRINKS_AT_FIRST && (
        <Button
          variant="plain"
          label={`Show all ${made.length}`}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

/** One barista's ratings, pace and cash in a period. */
export function BaristaReport(props: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {barista, period} = props;
  const {staffId, cash} = barista;
  return (
    <>
      <SpreadCard ratings={barista} period={period}>
        <Chips statuses={standingStatuses(barista)} />
        <Text variant="label" tone="muted">
          {explainStanding(barista)}
        </Text>
        {barista.ratingCount > 0 && (
          <Button
            variant="outline"
            label="Read the feedback"
            onPress={() => navigation.push('FeedbackList', {staffId, period})}
          />
        )}
      </SpreadCard>
      <SectionHeading title="Weekly trend" />
      <TrendCard barista={barista} />
      <Coaching staffId={staffId} />
      <ReasonsCard period={period} staffId={staffId} />
      <Praise staffId={staffId} period={period} />
      <PeriodHeading title="On shift" period={period} />
      <FigureGrid>
        <FigureCard
          label="Orders per hour"
          value={oneDecimal(barista.ordersPerHour)}
          note={`${plural(barista.orderCount, 'order')} in all`}
        />
        <FigureCard
          label="Revenue per hour"
          value={format.money(barista.revenuePerHour)}
          note={`${format.money(barista.revenue)} in all`}
        />
      </FigureGrid>
      <Card>
        <KeyValue label="Shifts" value={format.number(barista.shiftCount)} />
        <KeyValue label="Hours" value={oneDecimal(barista.hours)} />
        <KeyValue
          label="Till short"
          value={`${cash.shortShifts} of ${plural(cash.countedShifts, 'count')}`}
        />
        <KeyValue
          label="Short in all"
          value={format.money(cash.short)}
          tone={cash.short < 0 ? 'negative' : 'text'}
        />
        <KeyValue label="Over in all" value={format.signedMoney(cash.over)} />
        {cash.uncountedShifts > 0 && (
          <KeyValue
            label="Closed without a count"
            value={format.number(cash.uncountedShifts)}
            tone="warning"
          />
        )}
        {barista.leftOpenShifts > 0 && (
          <KeyValue
            label="Left open"
            value={format.number(barista.leftOpenShifts)}
            tone="warning"
          />
        )}
        <Button
          variant="plain"
          label="Open their shifts"
          onPress={() =>
            navigation.navigate('BaristaShifts', {staffId, period})
          }
        />
      </Card>
      <Drinks {...props} />
      <DayParts ofBarista parts={barista.dayParts} period={period} />
    </>
  );
}
