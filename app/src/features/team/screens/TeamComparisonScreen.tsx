import {
  FEWEST_TO_COMPARE,
  hasWorked,
  type BaristaFigures,
} from '@coffee/domain';
import {Fragment, type ReactElement} from 'react';
import {
  Card,
  HorizontalBars,
  LoadState,
  Page,
  Row,
  Text,
  useFormat,
  type Bar,
  type Format,
} from '../../../components';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {PeriodHeading} from '../components/PeriodHeading';
import {PeriodMenu} from '../components/PeriodMenu';
import {oneDecimal, percent, scoreText} from '../wording/scores';
import {useTeamReport} from '../useTeamReport';
import {standingStatuses} from '../wording/findings';

interface Measure {
  title: string;
  note?: string;
  bar: (
    barista: BaristaFigures,
    format: Format,
  ) => Partial<Bar> & Pick<Bar, 'value' | 'text'>;
}

const MEASURES: Measure[] = [
  {
    title: 'Average rating',
    note: `These averages also follow the hours and drinks that each one gets. Someone is marked above or below only with ${FEWEST_TO_COMPARE} or more ratings, and a gap that hours, drinks and chance do not explain.`,
    bar: barista => {
      const [status] = standingStatuses(barista);
      return {
        label: [barista.displayName, status?.label.toLowerCase()]
          .filter(Boolean)
          .join(', '),
        value: barista.averageRating ?? 0,
        text: scoreText(barista),
        tone: status?.tone,
      };
    },
  },
  {
    title: 'Negative ratings',
    note: 'The share rated 3 stars or less.',
    bar: ({negativeShare, ratingCount}) => {
      const small = ratingCount < FEWEST_TO_COMPARE;
      return {
        value: negativeShare ?? 0,
        text: ratingCount
          ? `${percent(negativeShare)} of ${small ? 'only ' : ''}${plural(ratingCount, 'rating')}`
          : 'No ratings',
        tone: small ? 'muted' : 'accent',
      };
    },
  },
  {
    title: 'Orders per hour',
    note: 'Pace follows how busy the shop is: whoever works mornings is likely to lead.',
    bar: ({ordersPerHour, hours}) => ({
      value: ordersPerHour ?? 0,
      text:
        ordersPerHour === null
          ? '—'
          : `${oneDecimal(ordersPerHour)} over ${plural(Math.round(hours), 'hour')}`,
    }),
  },
  {
    title: 'Revenue per hour',
    bar: ({revenuePerHour}, format) => ({
      value: revenuePerHour ?? 0,
      text: format.money(revenuePerHour),
    }),
  },
  {
    title: 'Cash differences',
    note: 'Shortfalls and surpluses added together.',
    bar: ({cash: {short, over, countedShifts}}, format) => ({
      value: short + over,
      text: countedShifts
        ? `${format.signedMoney(short + over)} in ${plural(countedShifts, 'count')}`
        : 'No counts',
      tone: short + over < 0 ? 'negative' : 'accent',
    }),
  },
];

export function TeamComparisonScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {report, period, setPeriod} = useTeamReport(
    useParams<'TeamComparison'>().period,
  );
  const worked = (report.data?.baristas ?? []).filter(hasWorked);
  return (
    <Page title="Side by side" onRefresh={report.refetch}>
      <Row>
        <PeriodMenu period={period} onChange={setPeriod} />
      </Row>
      <LoadState
        query={report}
        isEmpty={() => worked.length === 0}
        empty={{
          icon: 'bar-chart',
          title: 'No shifts or ratings in this period',
          message: 'Choose a longer period.',
        }}>
        {() =>
          MEASURES.map(({title, note, bar}) => (
            <Fragment key={title}>
              <PeriodHeading title={title} period={period} />
              <Card>
                <HorizontalBars
                  bars={worked.map(barista => ({
                    label: barista.displayName,
                    onPress: () =>
                      navigation.navigate('BaristaDetail', {
                        id: barista.staffId,
                        period,
                      }),
                    ...bar(barista, format),
                  }))}
                />
                {note && (
                  <Text variant="caption" tone="muted">
                    {note}
                  </Text>
                )}
              </Card>
            </Fragment>
          ))
        }
      </LoadState>
    </Page>
  );
}
