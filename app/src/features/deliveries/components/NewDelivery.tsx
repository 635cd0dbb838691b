import {useEffect, useRef, useState, type ReactElement} from 'react';
import {
  Button,
  confirmDiscard,
  EmptyState,
  Notice,
  Page,
  Spinner,
  useFormat,
} from '../../../components';
import {useDraft, useRead} from '../../../store';
import {isOnItsWay} from '../../../utils/errors';
import {useHoldScreen} from '../../../utils/useHoldScreen';
import {
  isBlank,
  newValues,
  resumedValues,
  type DeliveryValues,
  type Known,
  type Order,
} from '../form/values';
import {DeliveryEditor} from './DeliveryEditor';

/** `sent` marks a draft whose save was begun, and so may have gone through. */
type Draft = DeliveryValues & {sent?: boolean};

const DRAFT = 'delivery';

interface Props {
  order: Order;
  known: Known;
}

/** Every change is kept on the device, so leaving loses nothing and needs no question. */
function DraftedForm({
  order,
  known,
  draft,
}: Props & {draft?: Draft}): ReactElement {
  const format = useFormat();
  const {keepDraft, clearDraft} = useDraft<Draft>(DRAFT);
  const [initial] = useState<Draft>(() =>
    draft
      ? resumedValues(draft, known, format)
      : newValues(order, known, format),
  );
  const [values, setValues] = useState(initial);
  const [kept, setKept] = useState(initial);
  const [keepFailed, setKeepFailed] = useState(false);
  // Starting again would not stop such a delivery, and typing it anew would book it twice.
  const [onItsWay, setOnItsWay] = useState(false);
  const sent = useRef(initial.sent);
  useHoldScreen({busy: false, dirty: kept !== values});

  useEffect(() => {
    if (values === initial) return;
    (isBlank(values)
      ? clearDraft()
      : keepDraft({...values, sent: sent.current})
    ).then(
      () => {
        setKept(values);
        setKeepFailed(false);
      },
      () => setKeepFailed(true),
    );
  }, [values, initial, keepDraft, clearDraft]);

  async function aroundSave<T>(send: () => Promise<T>): Promise<T> {
    sent.current = true;
    await keepDraft({...values, sent: true});
    setOnItsWay(true);
    const saved = await send().catch(error => {
      setOnItsWay(onItsWay || isOnItsWay(error));
      throw error;
    });
    await clearDraft();
    return saved;
  }

  async function startAgain(): Promise<void> {
    if (await confirmDiscard()) setValues(newValues({}, known, format));
  }

  return (
    <DeliveryEditor
      key={values.id}
      values={values}
      onChange={changes => setValues(old => ({...old, ...changes}))}
      known={known}
      dirty={keepFailed}
      aroundSave={aroundSave}
      notice={
        values.id === draft?.id &&
        !onItsWay && (
          <Notice
            message="This is your unfinished delivery."
            action={{label: 'Start again', onPress: startAgain}}
          />
        )
      }
    />
  );
}

/** Opens the unfinished delivery if there is one, and asks before an order takes its place. */
export function NewDelivery({order, known}: Props): ReactElement {
  const [draft] = useState(useDraft<Draft>(DRAFT).draft);
  const [start, setStart] = useState<'draft' | 'fresh'>();
  const booked = useRead(
    'getDelivery',
    draft?.sent && !start ? {id: draft.id} : null,
  );

  if (start) {
    return (
      <DraftedForm
        {...{order, known}}
        draft={start === 'draft' ? draft : undefined}
      />
    );
  }
  const asking = draft && !booked.isPending && !booked.data && order.lines;
  if (!asking && !booked.isPending) {
    setStart(draft && !booked.data ? 'draft' : 'fresh');
  }
  return (
    <Page title="Register delivery">
      {asking ? (
        <>
          <EmptyState
            icon="edit-note"
            title="You have an unfinished delivery"
            message={draft.supplier && `It is from ${draft.supplier}.`}
          />
          <Button label="Continue it" onPress={() => setStart('draft')} />
          <Button
            destructive
            variant="outline"
            label="Replace it with this order"
            onPress={() => setStart('fresh')}
          />
        </>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
