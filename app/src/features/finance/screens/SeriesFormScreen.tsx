import {changedSeries, nextDateProblem, type Series} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  DateField,
  FieldFrame,
  FormPage,
  LoadState,
  Notice,
  Page,
  Segments,
  showRefusedFields,
  TextField,
  useFormat,
} from '../../../components';
import {useOpened, useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {AmountFields} from '../components/AmountFields';
import {agreesToBacklog} from '../form/questions';
import {useExpenseForm} from '../form/values';
import {RHYTHMS, rhythmText} from '../wording';

const TITLE = 'Repeating expense';
const BOOKED_STAY = 'The expenses already booked stay as they are.';

function SeriesForm({series}: {series: Series}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const form = useExpenseForm({...series, date: series.nextDate});
  const date = useField(form.control, 'date');
  const repeat = useField(form.control, 'every');
  const schedule = {every: repeat.value ?? series.every, nextDate: date.value};
  const changed = changedSeries(series, schedule);

  const submit = form.handleSubmit(async ({amount, tax, category, note}) => {
    const message = nextDateProblem(changed, format.today);
    if (message) return form.setError('date', {message});
    const fields = {amount, tax, category, note, ...schedule};
    if (!(await agreesToBacklog(fields, format))) return;
    await save('updateSeries', fields, series);
    toast('Repeating expense saved');
    navigation.goBack();
  });

  async function stop(): Promise<void> {
    const agreed = await confirm({
      title: 'Stop repeating this expense?',
      message: BOOKED_STAY,
      confirmLabel: 'Stop',
      destructive: true,
    });
    if (!agreed) return;
    await save('stopSeries', {}, series);
    toast('Repeating expense stopped');
    navigation.goBack();
  }

  return (
    <FormPage
      title={TITLE}
      dirty={form.formState.isDirty}
      remove={{label: 'Stop repeating', onPress: stop}}
      onSave={() => submit().catch(error => showRefusedFields(form, error))}>
      {series.lastDate && <Notice message={BOOKED_STAY} />}
      <AmountFields form={form} />
      <DateField label="Next date" {...date} />
      <FieldFrame
        label="Repeat"
        hint={rhythmText(changed.every, changed.startDate)}>
        <Segments
          label="Repeat"
          options={RHYTHMS}
          value={changed.every}
          onChange={repeat.onChange}
        />
      </FieldFrame>
      <TextField multiline label="Note" {...useField(form.control, 'note')} />
    </FormPage>
  );
}

export function SeriesFormScreen(): ReactElement {
  const query = useOpened('getSeries', useParams<'SeriesForm'>());
  if (query.data) return <SeriesForm series={query.data} />;
  return (
    <Page title={TITLE}>
      <LoadState query={query}>{() => null}</LoadState>
    </Page>
  );
}
