import {hasWorked, type Staff} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  LoadState,
  Notice,
  Page,
  Row,
  WAITING,
} from '../../../components';
import {useAll, useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useAction} from '../../../utils/useAction';
import {Chips} from '../components/Chips';
import {PeriodMenu} from '../components/PeriodMenu';
import {BaristaReport} from '../components/BaristaReport';
import {Coaching} from '../components/Coaching';
import {NoWork} from '../components/NoWork';
import {SummarySheet} from '../components/SummarySheet';
import {StaffSheet} from '../components/StaffSheet';
import {useTeamReport} from '../useTeamReport';
import {DEACTIVATED} from '../wording/findings';

function ActiveButton({barista}: {barista: Staff}): ReactElement {
  const save = useSave();
  const action = useAction();
  const {active, displayName} = barista;

  async function toggle(): Promise<void> {
    const agreed =
      !active ||
      (await confirm({
        title: `Deactivate ${displayName}?`,
        message:
          'They leave the barista tool’s list. Their shifts and ratings stay, and you can reactivate them.',
        confirmLabel: 'Deactivate',
        destructive: true,
      }));
    if (!agreed) return;
    await action.run(async () => {
      await save('updateStaff', {active: !active}, barista);
      toast(`${displayName} is ${active ? 'deactivated' : 'active again'}`);
    });
  }

  return (
    <>
      <Button
        variant="outline"
        destructive={active}
        label={active ? 'Deactivate' : 'Reactivate'}
        busy={action.busy}
        onPress={toggle}
      />
      {action.error && (
        <Notice
          tone="negative"
          message={action.error}
          action={{label: 'Retry', onPress: action.retry}}
        />
      )}
    </>
  );
}

export function BaristaDetailScreen(): ReactElement {
  const params = useParams<'BaristaDetail'>();
  const {report, period, setPeriod} = useTeamReport(params.period);
  const barista = useAll('listStaff').data?.find(({id}) => id === params.id);
  const [renaming, setRenaming] = useState(false);
  const [sharing, setSharing] = useState(false);
  const figures = report.data?.baristas.find(
    one => one.staffId === params.id && hasWorked(one),
  );
  return (
    <Page
      title={barista?.displayName ?? 'Barista'}
      onRefresh={report.refetch}
      actions={
        barista && [
          {icon: 'edit', label: 'Rename', onPress: () => setRenaming(true)},
        ]
      }>
      <Row spread wrap>
        <PeriodMenu period={period} onChange={setPeriod} />
        {!!figures?.ratingCount && (
          <Button
            variant="plain"
            icon="share"
            label="Share"
            accessibilityLabel="Share a summary"
            onPress={() => setSharing(true)}
          />
        )}
      </Row>
      <Chips
        statuses={[
          ...(barista?.active === false ? [DEACTIVATED] : []),
          ...(barista?.waiting ? [WAITING] : []),
        ]}
      />
      <LoadState query={report}>
        {({drinks}) =>
          figures ? (
            <BaristaReport barista={figures} drinks={drinks} period={period} />
          ) : (
            <NoWork staffId={params.id} onPeriod={setPeriod} />
          )
        }
      </LoadState>
      {!figures && <Coaching staffId={params.id} />}
      {barista && <ActiveButton barista={barista} />}
      {renaming && (
        <StaffSheet barista={barista} onClose={() => setRenaming(false)} />
      )}
      {sharing && figures && (
        <SummarySheet
          barista={figures}
          period={period}
          onClose={() => setSharing(false)}
        />
      )}
    </Page>
  );
}
