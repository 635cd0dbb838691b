import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, size, space, useColors, type Tone} from '../../utils/theme';
import {Column, Fill, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

/** A thin bar filled to `share`, from 0 to 1. Decoration: put the figure beside it. */
export function Meter({
  share,
  tone = 'accent',
}: {
  share: number;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  const percent = Math.min(1, Math.max(0, share || 0)) * 100;
  return (
    <View style={[styles.track, {backgroundColor: colors.mutedSoft}]}>
      <View
        style={[
          styles.track,
          {width: `${percent}%`, backgroundColor: colors[tone]},
        ]}
      />
    </View>
  );
}

export interface Bar {
  label: string;
  value: number;
  /** The value as shown. */
  text: string;
  tone?: Tone;
  onPress?: () => unknown;
}

/** Named horizontal bars, scaled to the longest. Each is named "label: text". */
export function HorizontalBars({bars}: {bars: readonly Bar[]}): ReactElement {
  const longest = Math.max(...bars.map(bar => Math.abs(bar.value)));
  return (
    <Column gap="sm">
      {bars.map(({label, value, text, tone, onPress}, index) => {
        const name = `${label}: ${text}`;
        const content = (
          <>
            <Row spread>
              <Fill>
                <Text variant="label">{label}</Text>
              </Fill>
              <Text variant="label" bold align="right" style={styles.figure}>
                {text}
              </Text>
            </Row>
            <Meter share={Math.abs(value) / longest} tone={tone} />
          </>
        );
        return onPress ? (
          <Touchable
            key={index}
            aria-label={name}
            onPress={() => onPress()}
            style={[styles.bar, styles.target]}>
            {content}
          </Touchable>
        ) : (
          <View
            key={index}
            accessible
            role="group"
            aria-label={name}
            style={styles.bar}>
            {content}
          </View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: radius.round},
  bar: {gap: space.xs, justifyContent: 'center'},
  target: {minHeight: size.target},
  figure: {flexShrink: 0, maxWidth: '60%'},
});
