import {createTheme, ThemeProvider} from '@rneui/themed';
import {useFonts} from 'expo-font';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useColors} from '../../utils/theme';

/** Loads the icon font, and gives RNEUI's components our colours. */
export function Themed({children}: {children: ReactNode}): ReactElement {
  useFonts({
    'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
  });
  const colors = useColors();
  const theme = useMemo(
    () =>
      createTheme({
        lightColors: {
          primary: colors.accent,
          white: colors.card,
          black: colors.text,
          divider: colors.divider,
          disabled: colors.border,
        },
      }),
    [colors],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
