import {FEWEST_TO_COMPARE} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  EmptyState,
  KeyValue,
  LoadState,
  Page,
  Row,
  RowGroup,
  Text,
} from '../../../components';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {Chips} from '../components/Chips';
import {PeriodHeading} from '../components/PeriodHeading';
import {PeriodMenu} from '../components/PeriodMenu';
import {oneDecimal, scoreText} from '../wording/scores';
import {ReasonsCard} from '../components/ReasonsCard';
import {ScoreRow} from '../components/ScoreRow';
import {useTeamReport} from '../useTeamReport';
import {
  explainDrink,
  nameOf,
  NEEDS_HELP,
  TOO_FEW,
  VERDICTS,
} from '../wording/findings';

export function DrinkDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {productId, period: initial} = useParams<'DrinkDetail'>();
  const {report, period, setPeriod} = useTeamReport(initial);
  const drink = report.data?.drinks.find(one => one.productId === productId);
  const read = (staffId?: string): void =>
    navigation.push('FeedbackList', {
      period,
      staffId,
      drink: {productId, name: drink?.name ?? ''},
    });
  return (
    <Page title={drink?.name ?? 'Drink'} onRefresh={report.refetch}>
      <Row>
        <PeriodMenu period={period} onChange={setPeriod} />
      </Row>
      <LoadState query={report}>
        {data =>
          drink ? (
            <>
              <Card>
                <Chips statuses={VERDICTS[drink.verdict]} />
                <KeyValue
                  strong
                  label="Orders with it"
                  value={scoreText(drink)}
                />
                <KeyValue
                  label="Other orders"
                  value={scoreText(drink.others)}
                />
                <Text variant="label" tone="muted">
                  {drink.expected !== null &&
                    `The same baristas get ${oneDecimal(drink.expected)} for other orders at the same hours. `}
                  {explainDrink(drink, data)}
                </Text>
                <Button
                  variant="outline"
                  label="Read the feedback"
                  onPress={read}
                />
              </Card>
              <ReasonsCard
                period={period}
                drink={{productId, name: drink.name}}
              />
              {drink.baristas.length > 0 && (
                <PeriodHeading title="By barista" period={period} />
              )}
              <RowGroup>
                {[...drink.baristas]
                  .sort((a, b) => b.ratingCount - a.ratingCount)
                  .map(maker => (
                    <ScoreRow
                      key={maker.staffId}
                      title={nameOf(data, maker.staffId)}
                      score={maker}
                      statuses={
                        maker.needsHelp
                          ? [NEEDS_HELP]
                          : maker.ratingCount < FEWEST_TO_COMPARE
                            ? [TOO_FEW]
                            : []
                      }
                      onPress={() => read(maker.staffId)}
                    />
                  ))}
              </RowGroup>
            </>
          ) : (
            <EmptyState
              icon="local-cafe"
              title="No ratings in this period"
              message="Choose a longer period."
            />
          )
        }
      </LoadState>
    </Page>
  );
}
