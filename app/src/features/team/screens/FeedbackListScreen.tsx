import type {FeedbackQuery} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {FilterChip, ListPage, Row, useFormat} from '../../../components';
import {FEEDBACK_PAGE} from '../../../config';
import {usePaged, useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {BaristaMenu} from '../components/BaristaMenu';
import {FeedbackCard} from '../components/FeedbackCard';
import {FilterMenu} from '../components/FilterMenu';
import {PeriodMenu} from '../components/PeriodMenu';
import {SpreadCard} from '../components/SpreadCard';
import {STARS} from '../components/Stars';

type Filters = NonNullable<StackRoutes['FeedbackList']> & {rating?: number};

const RATINGS = [
  {value: 'all', label: 'All ratings'},
  {value: 'negative', label: '3 stars or less'},
  ...STARS.map(stars => ({value: String(stars), label: plural(stars, 'star')})),
];

export function FeedbackListScreen(): ReactElement {
  const format = useFormat();
  const [filters, setFilters] = useState<Filters>(
    useParams<'FeedbackList'>() ?? {},
  );
  const {negative, rating, unreviewed, staffId, drink, period} = filters;
  const narrow = (change: Filters): void => setFilters({...filters, ...change});
  const whose = {...period, staffId, productId: drink?.productId};
  const among: FeedbackQuery = {
    ...whose,
    rating,
    negative: negative || undefined,
    reviewed: unreviewed ? false : undefined,
    limit: FEEDBACK_PAGE,
  };
  const list = usePaged('listFeedback', among);
  const ratings = useRead('getRatingsReport', whose);
  const showAll = {label: 'Show all feedback', onPress: () => setFilters({})};

  return (
    <ListPage
      cards
      title="Feedback"
      query={list}
      items={list.data}
      onRefresh={() => Promise.all([list.refetch(), ratings.refetch()])}
      sectionOf={item => format.day(item.date)}
      renderItem={item => <FeedbackCard feedback={item} among={among} />}
      header={
        <>
          {!!ratings.data?.ratingCount && <SpreadCard ratings={ratings.data} />}
          <Row wrap style={{rowGap: 0}}>
            <FilterChip
              label="Not reviewed"
              selected={!!unreviewed}
              onPress={() => narrow({unreviewed: !unreviewed})}
            />
            <FilterMenu
              title="Rating"
              options={RATINGS}
              value={negative ? 'negative' : String(rating ?? 'all')}
              narrowed={!!(negative || rating)}
              onChange={choice =>
                narrow({
                  negative: choice === 'negative',
                  rating: Number(choice) || undefined,
                })
              }
            />
            <BaristaMenu
              staffId={staffId}
              onChange={id => narrow({staffId: id})}
            />
            <PeriodMenu
              period={period}
              onChange={chosen => narrow({period: chosen})}
              onClear={() => narrow({period: undefined})}
            />
            {drink && (
              <FilterChip
                selected
                label={drink.name}
                onPress={() => narrow({drink: undefined})}
              />
            )}
          </Row>
        </>
      }
      empty={
        unreviewed
          ? {icon: 'task-alt', title: 'Nothing left to review', action: showAll}
          : Object.values(filters).some(Boolean)
            ? {
                icon: 'filter-list',
                title: 'No feedback matches',
                action: showAll,
              }
            : {
                icon: 'star-border',
                title: 'No feedback yet',
                message:
                  'Customers rate their orders in your pre-order service, and it appears here.',
                action: {label: 'Check again', onPress: list.refetch},
              }
      }
    />
  );
}
