import type {ReactElement} from 'react';
import {LoadState, Page, Row} from '../../../components';
import {useParams} from '../../../utils/navigation';
import {ShopTimes} from '../components/DayParts';
import {PeriodMenu} from '../components/PeriodMenu';
import {useTeamReport} from '../useTeamReport';

export function TimesOfDayScreen(): ReactElement {
  const {report, period, setPeriod} = useTeamReport(
    useParams<'TimesOfDay'>().period,
  );
  return (
    <Page title="Times of day" onRefresh={report.refetch}>
      <Row>
        <PeriodMenu period={period} onChange={setPeriod} />
      </Row>
      <LoadState
        query={report}
        isEmpty={({team}) => team.dayParts.every(part => !part.ratingCount)}
        empty={{
          icon: 'schedule',
          title: 'No ratings in this period',
          message: 'Choose a longer period.',
        }}>
        {({team}) => <ShopTimes team={team} period={period} />}
      </LoadState>
    </Page>
  );
}
