import type {StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Row, StatusChip, WaitingChip} from '../../../components';
import type {Marked} from '../../../store';
import type {TextTone} from '../../../utils/theme';

export function balanceTone({balance, low, archived}: StockItem): TextTone {
  if (balance < 0) return 'negative';
  return low && !archived ? 'warning' : 'text';
}

export function ItemChips({
  item: {balance, low, archived, waiting},
}: {
  item: Marked<StockItem>;
}): ReactElement | null {
  if (!low && !archived && !waiting) return null;
  return (
    <Row wrap gap="xs">
      {balance < 0 ? (
        <StatusChip label="Negative" icon="error-outline" tone="negative" />
      ) : (
        low &&
        !archived && (
          <StatusChip label="Low" icon="warning-amber" tone="warning" />
        )
      )}
      {archived && <StatusChip label="Archived" icon="archive" tone="muted" />}
      {waiting && <WaitingChip />}
    </Row>
  );
}
