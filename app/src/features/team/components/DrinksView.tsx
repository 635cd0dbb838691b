import type {ReactElement, ReactNode} from 'react';
import {LoadState, Page, Row, RowGroup} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {PeriodMenu} from './PeriodMenu';
import type {TeamReport} from '../useTeamReport';
import {VERDICTS} from '../wording/findings';
import {ShopTimes} from './DayParts';
import {PeriodHeading} from './PeriodHeading';
import {ScoreRow} from './ScoreRow';

export function DrinksView({
  toolbar,
  report,
  period,
  setPeriod,
}: TeamReport & {toolbar: ReactNode}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page toolbar={toolbar} onRefresh={report.refetch}>
      <Row>
        <PeriodMenu period={period} onChange={setPeriod} />
      </Row>
      <LoadState
        query={report}
        isEmpty={({drinks}) => drinks.length === 0}
        empty={{
          icon: 'local-cafe',
          title: 'No rated drinks in this period',
          message: 'Each rating counts for every product in its order.',
          action: {
            label: 'Open feedback',
            onPress: () => navigation.navigate('FeedbackList', {period}),
          },
        }}>
        {({drinks, team}) => (
          <>
            <PeriodHeading title="Lowest rated first" period={period} />
            <RowGroup>
              {/* One bad rating of a rare drink must not head the list. */}
              {[...drinks]
                .sort(
                  (a, b) =>
                    Number(a.verdict === 'too_few') -
                    Number(b.verdict === 'too_few'),
                )
                .map(drink => (
                  <ScoreRow
                    key={drink.productId}
                    title={drink.name}
                    score={drink}
                    statuses={VERDICTS[drink.verdict]}
                    onPress={() =>
                      navigation.navigate('DrinkDetail', {
                        productId: drink.productId,
                        period,
                      })
                    }
                  />
                ))}
            </RowGroup>
            <ShopTimes team={team} period={period} />
          </>
        )}
      </LoadState>
    </Page>
  );
}
