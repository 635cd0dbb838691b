import type {ReactElement} from 'react';
import {ListRow, Text, useFormat} from '../../../components';
import type {Tone} from '../../../utils/theme';
import type {Group, Line} from '../lines';

const TONES: Record<Group, Tone> = {
  waiting: 'muted',
  blocked: 'negative',
  check: 'warning',
  ready: 'muted',
  skipped: 'muted',
};

export function LineRow({
  line: {row, name, group, item, messages},
  onPress,
}: {
  line: Line;
  onPress?: () => void;
}): ReactElement {
  const format = useFormat();
  const facts = item
    ? [
        item.avgCost > 0 && format.unitCost(item.avgCost, item.unit),
        item.minLevel > 0 &&
          `min ${format.exactQuantity(item.minLevel, item.unit)}`,
        ...item.packs.map(
          pack =>
            `${pack.name} of ${format.exactQuantity(pack.qty, item.unit)}`,
        ),
        item.archived && 'archived',
      ]
    : [];
  return (
    <ListRow
      title={name || 'No name'}
      subtitle={[`Row ${row}`, ...facts].filter(Boolean).join(' · ')}
      value={item && format.exactQuantity(item.balance, item.unit)}
      valueTone={item && item.balance < 0 ? 'negative' : undefined}
      valueNote={item?.value ? format.money(item.value) : undefined}
      onPress={onPress}>
      {messages.map(message => (
        <Text key={message} variant="label" tone={TONES[group]}>
          {message}
        </Text>
      ))}
    </ListRow>
  );
}
