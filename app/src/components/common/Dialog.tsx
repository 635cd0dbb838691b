import type {ReactElement} from 'react';
import {Modal, ScrollView, View} from 'react-native';
import {useQuestions} from '../../utils/dialog';
import {radius, space, themedStyles} from '../../utils/theme';
import {Button} from '../ui/Button';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {TapShield} from './TapShield';

/** Shows the oldest open question of `choose`, `confirm` and `inform`. */
export function Dialog(): ReactElement | null {
  const styles = useStyles();
  const question = useQuestions(all => all[0]);
  if (!question) return null;
  const {title, message, choices, cancelLabel = 'Cancel', answer} = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer()}>
      <View style={styles.scrim}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          <Column gap="sm" style={styles.choices}>
            {choices.map(({label, destructive}, index) => (
              <Button
                key={label}
                label={label}
                destructive={destructive}
                variant={index === 0 ? 'solid' : 'outline'}
                onPress={() => answer(index)}
              />
            ))}
            <Button
              label={cancelLabel}
              variant={choices.length ? 'plain' : 'solid'}
              onPress={() => answer()}
            />
          </Column>
        </ScrollView>
      </View>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: {padding: space.xl, paddingBottom: space.lg, gap: space.sm},
  choices: {marginTop: space.md},
}));
