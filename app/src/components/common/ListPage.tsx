import type {ReactElement, ReactNode} from 'react';
import {FlatList, Platform, View} from 'react-native';
import {radius, space, themedStyles} from '../../utils/theme';
import {Button} from '../ui/Button';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {LoadState, type Empty, type Loadable} from './LoadState';
import {PageFrame, type PageProps} from './PageFrame';

interface Paged {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<T> extends PageProps {
  /** Gives the loading and error states, the refresh and any further pages. */
  query: Loadable<unknown> & Paged;
  items: readonly T[] | undefined;
  renderItem: (item: T, index: number) => ReactElement;
  /** Defaults to the item's `id`. */
  keyOf?: (item: T) => string;
  /** A heading for the item's group, such as its day. Items come already in order. */
  sectionOf?: (item: T) => string;
  /** Items draw their own cards, instead of being rows of one. */
  cards?: boolean;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  empty: Empty;
}

/** A virtualised list as a whole page: a detail page with a `title`, a tab without. */
export function ListPage<T>({
  query,
  items = [],
  renderItem,
  keyOf = item => (item as {id: string}).id,
  sectionOf,
  cards,
  header,
  empty,
  ...page
}: Props<T>): ReactElement {
  const styles = useStyles();
  const {hasNextPage, isFetchingNextPage, fetchNextPage} = query;
  const sectionAt = (index: number): string | undefined => {
    const item = items[index];
    return item === undefined ? undefined : (sectionOf?.(item) ?? '');
  };

  function row({item, index}: {item: T; index: number}): ReactElement {
    const section = sectionAt(index);
    const first = section !== sectionAt(index - 1);
    const last = section !== sectionAt(index + 1);
    return (
      <>
        {first && section ? (
          <Text
            variant="label"
            bold
            tone="muted"
            role="heading"
            aria-level={2}
            style={[styles.section, index > 0 && styles.laterSection]}>
            {section}
          </Text>
        ) : null}
        <View
          style={
            cards
              ? !last && styles.card
              : [
                  styles.row,
                  first ? styles.first : styles.later,
                  last && styles.last,
                ]
          }>
          {renderItem(item, index)}
        </View>
      </>
    );
  }

  return (
    <PageFrame onRefresh={query.refetch} {...page}>
      {scroll => (
        <FlatList
          {...scroll}
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          data={items}
          keyExtractor={keyOf}
          renderItem={row}
          // Enough to overflow: a browser draws more rows only when it is scrolled or idle.
          initialNumToRender={header ? 6 : 13}
          // A list stays mounted behind the next screen, where every row it holds slows that screen.
          windowSize={7}
          maxToRenderPerBatch={6}
          // Clipping would take the focus from a field in the list.
          removeClippedSubviews={false}
          onEndReached={() =>
            hasNextPage &&
            !isFetchingNextPage &&
            !query.error &&
            fetchNextPage?.()
          }
          ListHeaderComponent={
            header ? <Column style={styles.card}>{header}</Column> : null
          }
          ListEmptyComponent={
            <LoadState query={query} empty={empty} isEmpty={() => true}>
              {() => null}
            </LoadState>
          }
          ListFooterComponent={
            hasNextPage && fetchNextPage ? (
              <Button
                variant="plain"
                label="Load more"
                busy={isFetchingNextPage}
                onPress={fetchNextPage}
              />
            ) : null
          }
        />
      )}
    </PageFrame>
  );
}

const useStyles = themedStyles(colors => ({
  section: {paddingBottom: space.sm},
  laterSection: {paddingTop: space.lg},
  card: {marginBottom: space.md},
  row: {backgroundColor: colors.card},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  later: {borderTopWidth: 1, borderTopColor: colors.divider},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
