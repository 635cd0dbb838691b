import {useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {size, space, themedStyles, useColors} from '../../utils/theme';
import {AddButton, type AddAction} from '../ui/AddButton';
import {FieldOrder} from '../ui/FieldOrder';
import type {IconAction} from '../ui/IconButton';
import {Header} from './Header';
import {OutOfDate} from './OutOfDate';

export interface PageProps {
  /** Without one, the page is a tab: its header has the shop's name and Settings. */
  title?: string;
  /** Icon buttons at the header's right. */
  actions?: IconAction[];
  /** Pull to refresh; a header button in the browser. */
  onRefresh?: () => unknown;
  /** The round add button. */
  add?: AddAction;
  /** Pinned under the header. */
  toolbar?: ReactNode;
  /** Pinned at the foot, above the keyboard. Not for tabs. */
  footer?: ReactNode;
  backDisabled?: boolean;
}

export type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle' | 'keyboardShouldPersistTaps'
>;

/** The header and whatever floats, round any scrolling view. That view takes the props given to `children`. */
export function PageFrame({
  title,
  actions = [],
  onRefresh,
  add,
  toolbar,
  footer,
  backDisabled,
  children,
}: PageProps & {children: (scroll: ScrollProps) => ReactNode}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  const canPull = Platform.OS !== 'web';
  const refreshButton: IconAction[] =
    onRefresh && !canPull
      ? [
          {
            icon: 'refresh',
            label: 'Refresh',
            onPress: refresh,
            disabled: refreshing,
          },
        ]
      : [];
  const covered = footer
    ? 0
    : insets.bottom + (title === undefined ? size.tabBar + space.sm : 0);
  const paddingBottom =
    covered + space.lg + (add ? size.addButton + space.md : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header
        title={title}
        actions={[...refreshButton, ...actions]}
        backDisabled={backDisabled}
      />
      <FieldOrder>
        <View role="main" style={styles.body}>
          <OutOfDate />
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
          {children({
            keyboardShouldPersistTaps: 'handled',
            contentContainerStyle: [styles.content, {paddingBottom}],
            refreshControl:
              onRefresh && canPull ? (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={refresh}
                  tintColor={colors.accent}
                  colors={[colors.accent]}
                />
              ) : undefined,
          })}
          {add && <AddButton {...add} bottom={covered + space.md} />}
        </View>
        {footer ? (
          <View style={[styles.foot, {paddingBottom: insets.bottom}]}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </FieldOrder>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center'},
  toolbar: {paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm},
  content: {padding: space.lg},
  foot: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footer: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
}));
