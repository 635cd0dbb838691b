import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  ListPage,
  Row,
  Text,
  useFormat,
  type Empty,
} from '../../../components';
import {FEEDBACK_PAGE} from '../../../config';
import {usePaged, useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {size, space} from '../../../utils/theme';
import {FeedbackCard} from '../components/FeedbackCard';
import {
  FeedbackFilters,
  queryOf,
  type Filters,
} from '../components/FeedbackFilters';
import {FeedbackSearch} from '../components/FeedbackSearch';
import {FeedbackSelectionBar} from '../components/FeedbackSelectionBar';
import {SpreadCard} from '../components/SpreadCard';
import {useFeedbackSelection} from '../useFeedbackSelection';

const hasAny = (filters: Filters): boolean =>
  Object.values(queryOf(filters)).some(value => value !== undefined);

export function FeedbackListScreen(): ReactElement {
  const format = useFormat();
  const [filters, setFilters] = useState<Filters>(
    useParams<'FeedbackList'>() ?? {},
  );
  const [searching, setSearching] = useState(false);
  const query = queryOf(filters);
  const among = {...query, limit: FEEDBACK_PAGE};
  const list = usePaged('listFeedback', among);
  const summary = useRead('getRatingsReport', query);
  const toReview = useRead('getDashboard').data?.newNegativeFeedbackCount;
  const selection = useFeedbackSelection(list, query);
  const count = list.hasNextPage
    ? summary.data?.ratingCount
    : list.data?.length;
  // An average of ratings chosen by their stars or words would say nothing.
  const {period, staffId: _staffId, drink: _drink, ...byContent} = filters;

  function narrow(change: Filters): void {
    selection.stop();
    setFilters(now => ({...now, ...change}));
  }

  function showOnly(only: Filters): void {
    selection.stop();
    setSearching(false);
    setFilters(only);
  }

  function empty(): Empty {
    const action = {label: 'Show all feedback', onPress: () => showOnly({})};
    if (filters.unreviewed && toReview) {
      return {
        icon: 'filter-list',
        title: 'Nothing to review under this filter',
        message: `${plural(toReview, 'negative rating waits', 'negative ratings wait')} outside it.`,
        action: {
          label: 'Show all to review',
          onPress: () => showOnly({negative: true, unreviewed: true}),
        },
      };
    }
    if (filters.unreviewed && toReview === 0)
      return {icon: 'task-alt', title: 'Nothing left to review', action};
    if (hasAny(filters))
      return {icon: 'filter-list', title: 'No feedback matches', action};
    return {
      icon: 'star-border',
      title: 'No feedback yet',
      message:
        'Customers rate their orders in your pre-order service, and it appears here.',
      action: {label: 'Check again', onPress: list.refetch},
    };
  }

  return (
    <ListPage
      cards
      title="Feedback"
      query={list}
      items={list.data}
      onRefresh={() => Promise.all([list.refetch(), summary.refetch()])}
      actions={[
        {
          icon: searching ? 'search-off' : 'search',
          label: searching ? 'Close search' : 'Search',
          onPress() {
            setSearching(!searching);
            narrow({search: undefined});
          },
        },
      ]}
      toolbar={
        searching && <FeedbackSearch onSearch={search => narrow({search})} />
      }
      footer={
        selection.active && <FeedbackSelectionBar selection={selection} />
      }
      sectionOf={item => format.day(item.date)}
      renderItem={item => (
        <FeedbackCard
          feedback={item}
          among={among}
          choice={selection.choiceOf(item)}
        />
      )}
      header={
        <>
          {!selection.active &&
            !hasAny(byContent) &&
            !!summary.data?.ratingCount && (
              <SpreadCard ratings={summary.data} period={period} />
            )}
          {!selection.active && (
            <FeedbackFilters filters={filters} onChange={narrow} />
          )}
          {!!list.data?.length && (
            <Row spread wrap style={styles.count}>
              <Text bold>
                {count === undefined
                  ? `More than ${plural(list.data.length, 'rating')}`
                  : plural(count, 'rating')}
              </Text>
              {!selection.active && selection.most > 0 && (
                <Button
                  variant="plain"
                  icon="checklist"
                  label="Select"
                  onPress={selection.start}
                />
              )}
            </Row>
          )}
        </>
      }
      empty={empty()}
    />
  );
}

const styles = StyleSheet.create({
  count: {
    minHeight: size.target,
    alignContent: 'center',
    marginVertical: -space.sm,
  },
});
