import type {FeedbackQuery} from '@coffee/domain';
import type {ReactElement} from 'react';
import {FilterMenu, FilterChip, Row} from '../../../components';
import {plural} from '../../../utils/plural';
import {ALL_REASONS, REASON_LABELS} from '../wording/reasons';
import {BaristaMenu} from './BaristaMenu';
import {PeriodMenu} from './PeriodMenu';
import {STARS} from './Stars';

export type Filters = NonNullable<StackRoutes['FeedbackList']> &
  Pick<FeedbackQuery, 'rating' | 'search'>;

export const queryOf = ({
  period,
  drink,
  unreviewed,
  ...same
}: Filters): FeedbackQuery => ({
  ...same,
  ...period,
  productId: drink?.productId,
  reviewed: unreviewed ? false : undefined,
});

const RATINGS: {label: string; value: Pick<Filters, 'negative' | 'rating'>}[] =
  [
    {label: 'All ratings', value: {}},
    {label: '3 stars or less', value: {negative: true}},
    {label: '4 stars or more', value: {negative: false}},
    ...STARS.map(rating => ({label: plural(rating, 'star'), value: {rating}})),
  ];

interface Props {
  filters: Filters;
  onChange: (change: Filters) => void;
}

export function FeedbackFilters({filters, onChange}: Props): ReactElement {
  const {negative, rating, reason, unreviewed, staffId, drink, period} =
    filters;
  const stars = RATINGS.find(
    ({value}) => value.negative === negative && value.rating === rating,
  );
  return (
    <Row wrap style={{rowGap: 0}}>
      <FilterChip
        label="Not reviewed"
        selected={!!unreviewed}
        onPress={() => onChange({unreviewed: !unreviewed})}
      />
      <FilterMenu
        title="Rating"
        options={RATINGS}
        value={stars?.value}
        narrowed={stars !== RATINGS[0]}
        onChange={chosen =>
          onChange({negative: chosen?.negative, rating: chosen?.rating})
        }
      />
      <FilterMenu
        title="Reason"
        options={[
          {value: undefined, label: 'Any reason'},
          ...ALL_REASONS.map(value => ({value, label: REASON_LABELS[value]})),
        ]}
        value={reason}
        narrowed={!!reason}
        onChange={chosen => onChange({reason: chosen})}
      />
      <BaristaMenu staffId={staffId} onChange={id => onChange({staffId: id})} />
      <PeriodMenu
        period={period}
        onChange={chosen => onChange({period: chosen})}
        onClear={() => onChange({period: undefined})}
      />
      {drink && (
        <FilterChip
          selected
          label={drink.name}
          onPress={() => onChange({drink: undefined})}
        />
      )}
    </Row>
  );
}
