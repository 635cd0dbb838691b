import {
  needsAsking,
  settledBy,
  standingOpening,
  type OpeningStock,
  type StockItem,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {FormSheet, useFormat} from '../../../components';
import {useOnline, useSave, useShop} from '../../../store';
import {choose, inform} from '../../../utils/dialog';
import {toast} from '../../../utils/toast';
import {useOpeningStock} from '../useOpeningStock';
import {whyBalanceStays} from '../wording';
import {OpeningFields} from './OpeningFields';

/** Adds an item's opening stock, or corrects it at the time it was first entered. */
export function OpeningSheet({
  item,
  onClose,
}: {
  item: StockItem;
  onClose: () => void;
}): ReactElement {
  const format = useFormat();
  const save = useSave();
  const {now} = useShop();
  const online = useOnline();
  const [opened] = useState(item);
  const {opening: earlier, canOpen, unit} = opened;
  const standing = standingOpening(opened);
  const mending = standing ?? (canOpen ? null : earlier);
  const form = useOpeningStock(opened, {
    qty: standing?.qty,
    unitCost: earlier?.unitCost ?? (opened.avgCost || undefined),
  });

  /** Whether the figures mend opening stock that was undone. Undefined if the owner backs out. */
  async function mends({at, qty}: OpeningStock): Promise<boolean | undefined> {
    const moved = !!item.lastMovedAt && item.lastMovedAt >= at;
    return (
      needsAsking({moved, since: at, now: now(), online}) &&
      choose({
        title: 'When was this on the shelf?',
        message: `You undid opening stock of ${format.exactQuantity(qty, unit)} (${format.dayTime(at)}). If this corrects that figure, what has been used since is taken off it.`,
        choices: [
          {label: 'Correct the earlier figure', value: true},
          {label: 'It is on the shelf now', value: false},
        ],
      })
    );
  }

  async function submit(): Promise<void> {
    const figures = form.check();
    if (!figures) return;
    const corrects = !!mending || (!!earlier && (await mends(earlier)));
    if (corrects === undefined) return;
    if (!corrects) {
      await form.add(item.id, figures);
      onClose();
      return toast(
        figures.qty > 0 ? 'Opening stock added' : 'Saved with no stock',
      );
    }
    await save('correctOpening', figures, opened);
    onClose();
    const done = 'Opening stock corrected';
    const settler = earlier && settledBy(item, Date.parse(earlier.at));
    if (settler) inform(done, whyBalanceStays(settler, [item]));
    else toast(done);
  }

  return (
    <FormSheet
      title={mending ? 'Correct opening stock' : 'Add opening stock'}
      dirty={form.dirty}
      onSave={submit}
      onClose={onClose}>
      <OpeningFields form={form} unit={unit} at={mending?.at} />
    </FormSheet>
  );
}
