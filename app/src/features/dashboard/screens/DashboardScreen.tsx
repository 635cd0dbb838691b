import {addDays, formatDate, periodAround} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  FigureGrid,
  LoadState,
  Notice,
  Page,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {LeftOut} from '../../profit';
import {BacklogCards} from '../components/BacklogCards';
import {NeedsYou} from '../components/NeedsYou';
import {OpenShiftCard} from '../components/OpenShiftCard';
import {ProfitCard} from '../components/ProfitCard';
import {SalesCards} from '../components/SalesCards';

export function DashboardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {today} = useFormat();
  const yesterday = periodAround('day', addDays(today, -1));
  const month = periodAround('month', today);
  const dashboard = useRead('getDashboard');
  const ofYesterday = useRead('getProfitReport', yesterday);
  const ofMonth = useRead('getProfitReport', month);
  const keys = useRead('listServiceKeys');
  // Offline, the figures may be of an earlier day: the heading is theirs, not the clock's.
  const date = dashboard.data?.date ?? today;

  return (
    <Page
      onRefresh={() =>
        Promise.all(
          [dashboard, ofYesterday, ofMonth].map(read => read.refetch()),
        )
      }>
      <SectionHeading
        title={
          date === today
            ? `Today, ${formatDate(date, 'd MMMM')}`
            : formatDate(date, 'EEEE, d MMMM')
        }
      />
      <LoadState query={dashboard}>
        {figures => (
          <>
            <FigureGrid>
              <SalesCards dashboard={figures} />
              <ProfitCard
                label="Profit yesterday"
                period={yesterday}
                report={ofYesterday.data}
              />
              <ProfitCard
                label="Profit this month"
                period={month}
                report={ofMonth.data}
              />
            </FigureGrid>
            {[ofYesterday, ofMonth].some(({data}) => data?.sales) && (
              <LeftOut />
            )}
            <FigureGrid>
              <BacklogCards dashboard={figures} />
            </FigureGrid>
            <NeedsYou dashboard={figures} />
            <FigureGrid>
              <OpenShiftCard shift={figures.openShift} />
            </FigureGrid>
          </>
        )}
      </LoadState>
      {keys.data?.items.length === 0 && (
        <Notice
          message="Orders, shifts and feedback appear once your pre-order service is connected."
          action={{
            label: 'Connect',
            onPress: () => navigation.navigate('ServiceKeys'),
          }}
        />
      )}
    </Page>
  );
}
