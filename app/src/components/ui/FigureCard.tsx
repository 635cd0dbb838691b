import type {ReactElement, ReactNode} from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
} from 'react-native';
import {fontSize, size, space, type TextTone} from '../../utils/theme';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Fill, Row} from './Layout';
import {StatusChip, type Status} from './StatusChip';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  note?: string;
  status?: Status;
  tone?: TextTone;
  icon?: IconName;
  /** Takes a whole row of its grid. */
  wide?: boolean;
  onPress?: () => unknown;
  children?: ReactNode;
}

const NARROWEST = 132;

/** A line may otherwise break between a minus and a currency sign. */
const ONE_LINE = {numberOfLines: 1, adjustsFontSizeToFit: true};

/** A figure's rough width, in multiples of its font size. */
const emsOf = (figure: string): number =>
  [...figure].reduce((sum, sign) => sum + (/[.,\s]/.test(sign) ? 0.3 : 0.6), 0);

/** A label over a big figure. Its accessible name is "label: value", then the note and status. */
export function FigureCard({
  label,
  value,
  note,
  status,
  tone,
  icon,
  wide,
  onPress,
  children,
}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const room = (Math.min(width, size.content) - space.md) / 2 - 3 * space.lg;
  const variant =
    wide || emsOf(value) * fontSize.figure <= room ? 'figure' : 'title';
  // A figure never breaks across lines: a card too narrow for it takes the whole row.
  const needed = emsOf(value) * fontSize[variant] * fontScale + 2 * space.lg;
  const minWidth =
    Platform.OS === 'web'
      ? ('min-content' as DimensionValue)
      : Math.min(Math.max(NARROWEST * fontScale, needed), 280);
  const isOneWord = !value.includes(' ');
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[`${label}: ${value}`, note, status?.label]
        .filter(Boolean)
        .join(', ')}
      style={[styles.card, wide ? styles.wide : {minWidth}]}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={18} />}
        <Fill>
          <Text variant="label" tone="muted">
            {label}
          </Text>
        </Fill>
        {onPress && <Icon name="chevron-right" size={18} />}
      </Row>
      <Text variant={variant} tone={tone} {...(isOneWord && !wide && ONE_LINE)}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
      {status && <StatusChip {...status} />}
      {children}
    </Card>
  );
}

/** Lays figure cards two to a row. */
export function FigureGrid({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  card: {flexGrow: 1, flexBasis: '40%', gap: space.xs},
  wide: {flexBasis: '100%'},
});
