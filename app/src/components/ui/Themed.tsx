import {createTheme, ThemeProvider} from '@rneui/themed';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useColors} from '../../utils/theme';

/** Gives RNEUI's components our colours. */
export function Themed({children}: {children: ReactNode}): ReactElement {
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
