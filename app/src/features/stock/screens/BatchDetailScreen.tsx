import {settledBy, type Batch} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ActionError,
  Button,
  Card,
  KeyValue,
  LoadState,
  Page,
  SectionHeading,
  useFormat,
  WaitingChip,
} from '../../../components';
import {useAll, useRead, useSave, type Marked} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useAction} from '../../../utils/useAction';
import {whyBalanceStays} from '../wording';

function BatchDetail({batch}: {batch: Marked<Batch>}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const save = useSave();
  const action = useAction();
  const items = useAll('listStockItems').data ?? [];
  const moved = [batch, ...batch.lines].flatMap(({itemId, qty}) => {
    const item = items.find(({id}) => id === itemId);
    return item ? {...item, qty} : [];
  });
  const [made, ...ingredients] = moved.map(({id, name, qty, unit}) => (
    <KeyValue key={id} label={name} value={format.exactQuantity(qty, unit)} />
  ));

  async function undo(): Promise<void> {
    const staying = (['count', 'opening'] as const).flatMap(settler => {
      const some = moved.filter(
        item => settledBy(item, Date.parse(batch.at)) === settler,
      );
      return some.length > 0 ? whyBalanceStays(settler, some) : [];
    });
    const agreed = await confirm({
      title: 'Undo this batch?',
      message: [
        'What it made leaves stock, and its ingredients go back.',
        ...staying,
      ].join('\n\n'),
      confirmLabel: 'Undo',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (!agreed) return;
    await action.run(async () => {
      await save('undoBatch', {}, batch);
      toast('Batch undone');
      navigation.goBack();
    });
  }

  return (
    <>
      <Card>
        {made}
        <KeyValue label="Made" value={format.dayTime(batch.at)} />
        <KeyValue
          strong
          label="Cost"
          value={format.money(Math.round(batch.value))}
        />
        {batch.waiting && <WaitingChip />}
      </Card>
      <SectionHeading title="Ingredients" />
      <Card>{ingredients}</Card>
      <ActionError action={action} />
      <Button
        destructive
        variant="outline"
        label="Undo batch"
        busy={action.busy}
        onPress={undo}
      />
    </>
  );
}

export function BatchDetailScreen(): ReactElement {
  const {id} = useParams<'BatchDetail'>();
  const query = useRead('getBatch', {id});
  return (
    <Page title="Batch" onRefresh={query.refetch}>
      <LoadState query={query}>
        {batch => <BatchDetail batch={batch} />}
      </LoadState>
    </Page>
  );
}
