import type {ReactElement} from 'react';
import {Image, KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FieldOrder, Text} from '../../../components';
import {radius, space, themedStyles} from '../../../utils/theme';
import {LinkSignIn} from '../components/LinkSignIn';
import {PasswordSignIn} from '../components/PasswordSignIn';
import {useLink} from '../signInLink';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const link = useLink(state => state.link);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, {paddingTop: insets.top}]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image
            aria-hidden
            source={require('../../../../assets/splash.png')}
            style={styles.mark}
          />
          <Text variant="figure" tone="onHeader" align="center" role="heading">
            Coffee Shop Owner
          </Text>
          <Text tone="onHeader" align="center">
            Money, stock, menu and baristas
          </Text>
        </View>
        <View style={[styles.sheet, {paddingBottom: insets.bottom + space.xl}]}>
          <FieldOrder>
            {link ? (
              <LinkSignIn key={link.token} link={link} />
            ) : (
              <PasswordSignIn />
            )}
          </FieldOrder>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.header},
  content: {flexGrow: 1},
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
  },
  mark: {width: 88, height: 88},
  sheet: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    padding: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
