import type {Staff} from '@coffee/domain';
import {Fragment, useState, type ReactElement, type ReactNode} from 'react';
import {
  Button,
  ListRow,
  LoadState,
  Notice,
  Page,
  Row,
  RowGroup,
  useFormat,
  WAITING,
} from '../../../components';
import {useAll, useRead, type Marked} from '../../../store';
import {messageOf} from '../../../utils/errors';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {Chips} from './Chips';
import {PeriodHeading} from './PeriodHeading';
import {PeriodMenu, periodName} from './PeriodMenu';
import {oneDecimal, scoreText} from '../wording/scores';
import type {TeamReport} from '../useTeamReport';
import {baristaStatuses} from '../wording/findings';
import {Findings} from './Findings';
import {ReasonsCard} from './ReasonsCard';
import {ScoreRow} from './ScoreRow';
import {StaffSheet} from './StaffSheet';

export function TeamView({
  toolbar,
  report,
  period,
  setPeriod,
}: TeamReport & {toolbar: ReactNode}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const staff = useAll('listStaff');
  const toReview = useRead('getDashboard').data?.newNegativeFeedbackCount;
  const [adding, setAdding] = useState(false);
  const add = {label: 'Add barista', onPress: () => setAdding(true)};

  function row({id, displayName, waiting}: Marked<Staff>): ReactElement {
    const figures = report.data?.baristas.find(one => one.staffId === id);
    const unsent = waiting ? [WAITING] : [];
    const open = (): void => navigation.navigate('BaristaDetail', {id, period});
    return figures ? (
      <ScoreRow
        key={id}
        title={displayName}
        subtitle={
          figures.expected === null
            ? `${plural(figures.orderCount, 'order')} · ${plural(figures.shiftCount, 'shift')}`
            : `Others get ${oneDecimal(figures.expected)} on the same hours and drinks`
        }
        score={figures}
        statuses={[...baristaStatuses(figures), ...unsent]}
        onPress={open}
      />
    ) : (
      <ListRow
        key={id}
        title={displayName}
        subtitle={report.data && 'No work in this period'}
        onPress={open}>
        <Chips statuses={unsent} />
      </ListRow>
    );
  }

  return (
    <Page
      toolbar={toolbar}
      add={staff.data?.length ? add : undefined}
      onRefresh={() => Promise.all([staff.refetch(), report.refetch()])}>
      {!!staff.data?.length && (
        <Row spread wrap>
          <PeriodMenu period={period} onChange={setPeriod} />
          <Button
            variant="plain"
            icon="bar-chart"
            label="Compare"
            onPress={() => navigation.navigate('TeamComparison', {period})}
          />
        </Row>
      )}
      <RowGroup>
        <ListRow
          icon="star"
          title="Feedback"
          subtitle={
            report.data &&
            `${scoreText(report.data.team)} · ${periodName(period, format)}`
          }
          onPress={() => navigation.navigate('FeedbackList', {period})}>
          <Chips
            statuses={
              toReview
                ? [
                    {
                      label: `${toReview} to review`,
                      icon: 'feedback',
                      tone: 'negative',
                    },
                  ]
                : []
            }
          />
        </ListRow>
      </RowGroup>
      {report.data ? (
        <Findings report={report.data} period={period} />
      ) : (
        report.error &&
        staff.data && (
          <Notice
            tone="warning"
            message={messageOf(report.error)}
            action={{label: 'Retry', onPress: report.refetch}}
          />
        )
      )}
      <LoadState
        query={staff}
        empty={{
          icon: 'groups',
          title: 'No baristas yet',
          message:
            'Add your baristas, so that they can open shifts and be credited with their orders.',
          action: add,
        }}>
        {everyone =>
          [true, false].map(active => {
            const group = everyone.filter(one => one.active === active);
            const title = active ? 'Baristas' : 'Deactivated';
            return (
              group.length > 0 && (
                <Fragment key={title}>
                  <PeriodHeading title={title} period={period} />
                  <RowGroup>{group.map(row)}</RowGroup>
                </Fragment>
              )
            );
          })
        }
      </LoadState>
      <ReasonsCard period={period} />
      {adding && <StaffSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
