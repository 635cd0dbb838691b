import {isNegative} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Icon, Row} from '../../../components';

export const STARS = [1, 2, 3, 4, 5];

export function Stars({
  rating,
  size = 20,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${rating} of 5 stars`}
      style={{gap: 0}}>
      {STARS.map(star => (
        <Icon
          key={star}
          size={size}
          name={star <= rating ? 'star' : 'star-border'}
          tone={
            star > rating ? 'muted' : isNegative(rating) ? 'negative' : 'accent'
          }
        />
      ))}
    </Row>
  );
}
