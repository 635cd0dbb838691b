import type {MarginFall, MixFigures} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, StatusChip, useFormat} from '../../../components';

interface Props {
  name: string;
  figures: MixFigures & {marginFall?: MarginFall | null};
  onPress?: () => unknown;
}

/** A product, category, size or option: what it sold, and what was left of that. */
export function MixRow({name, figures, onPress}: Props): ReactElement {
  const format = useFormat();
  const {qty, sales, cost, margin, marginShare, marginFall} = figures;
  const share =
    marginShare === null ? 'margin' : `${format.percent(marginShare)} margin`;
  return (
    <ListRow
      title={name}
      subtitle={[
        `${format.number(qty)} sold for ${format.money(sales)}`,
        ...(cost > 0 ? [`cost\u00a0${format.money(cost)}`] : []),
      ].join(', ')}
      value={format.money(margin)}
      valueTone={(margin ?? 0) < 0 ? 'negative' : 'text'}
      valueNote={cost > 0 ? share : 'no cost'}
      onPress={onPress}>
      {marginFall && (
        <StatusChip
          icon="trending-down"
          tone="warning"
          label={`Margin was ${format.percent(marginFall.marginShareBefore)}`}
        />
      )}
    </ListRow>
  );
}
