import {blockedUndo} from '@coffee/domain';
import {call, failedWith} from '../../store';
import {confirm, inform} from '../../utils/dialog';
import {plural} from '../../utils/plural';
import {toast} from '../../utils/toast';

/** Removes an import's items. If some are in use, it says which, and offers to remove the rest. */
export async function undoImport(id: string, keepUsed = false): Promise<void> {
  try {
    const {removed} = await call('undoStockImport', {id, keepUsed});
    toast(`Removed ${plural(removed, 'item')}`);
  } catch (error) {
    if (!failedWith(error, 'has_history')) throw error;
    const {message} = error;
    const {unusedCount} = blockedUndo.parse(error.current);
    if (unusedCount === 0)
      return inform('This import cannot be undone', message);
    const agreed = await confirm({
      title: 'Some of these items have to stay',
      message,
      confirmLabel: `Remove ${plural(unusedCount, 'unused item')}`,
      cancelLabel: 'Keep them all',
      destructive: true,
    });
    if (agreed) await undoImport(id, true);
  }
}
