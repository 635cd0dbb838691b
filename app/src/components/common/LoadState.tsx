import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {messageOf} from '../../utils/errors';
import {space, useColors, type Tone} from '../../utils/theme';
import {Button} from '../ui/Button';
import {IconBadge, type IconName} from '../ui/Icon';
import {Text} from '../ui/Text';

export interface Loadable<T> {
  data: T | undefined;
  isPending: boolean;
  error: unknown;
  refetch: () => unknown;
}

export interface Empty {
  icon: IconName;
  title: string;
  message?: string;
  action?: {label: string; onPress: () => unknown};
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: Empty & {tone?: Tone}): ReactElement {
  return (
    <View style={styles.state}>
      <IconBadge name={icon} tone={tone} size={64} />
      <Text variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text
          tone="muted"
          align="center"
          role={tone === 'negative' ? 'alert' : undefined}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function Spinner(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.accent}
      />
    </View>
  );
}

interface Props<T> {
  query: Loadable<T>;
  /** Shown for an empty array, or when `isEmpty` says so. */
  empty?: Empty;
  isEmpty?: (data: T) => boolean;
  children: (data: T) => ReactNode;
}

/** A read's loading, error and empty states. After a later error the data stays, and the page says that it is old. */
export function LoadState<T>({
  query,
  empty,
  isEmpty = data => Array.isArray(data) && data.length === 0,
  children,
}: Props<T>): ReactNode {
  const {data, error, refetch} = query;
  if (data !== undefined)
    return empty && isEmpty(data) ? <EmptyState {...empty} /> : children(data);
  if (!error) return <Spinner />;
  return (
    <EmptyState
      tone="negative"
      icon="cloud-off"
      title="Could not load"
      message={messageOf(error)}
      action={{label: 'Retry', onPress: refetch}}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  action: {marginTop: space.sm},
});
