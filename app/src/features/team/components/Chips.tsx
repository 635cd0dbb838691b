import type {ReactElement} from 'react';
import {Row, StatusChip, type Status} from '../../../components';

export function Chips({
  statuses,
}: {
  statuses: readonly Status[];
}): ReactElement | null {
  if (statuses.length === 0) return null;
  return (
    <Row wrap gap="xs" style={{flexShrink: 1}}>
      {statuses.map(status => (
        <StatusChip key={status.label} {...status} />
      ))}
    </Row>
  );
}
