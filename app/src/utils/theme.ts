import {Appearance, StyleSheet} from 'react-native';
import {create} from 'zustand';

const light = {
  header: '#340E5C',
  onHeader: '#FFFFFF',
  page: '#F5F6FB',
  card: '#FFFFFF',
  border: '#D0D4DC',
  divider: '#E9EBF1',
  text: '#363636',
  muted: '#666666',
  accent: '#7D3CFF',
  onAccent: '#FFFFFF',
  positive: '#0D8320',
  negative: '#D32F2F',
  warning: '#8F5600',
  mutedSoft: '#EEF0F5',
  accentSoft: '#F3EEFF',
  positiveSoft: '#F0FAF1',
  negativeSoft: '#FEF2F2',
  warningSoft: '#FFF4E0',
  scrim: 'rgba(19, 17, 24, 0.55)',
  shadow: 'rgba(30, 16, 60, 0.08)',
  strongShadow: 'rgba(30, 16, 60, 0.2)',
};

export type Colors = typeof light;

const dark: Colors = {
  header: '#2A0B4A',
  onHeader: '#FFFFFF',
  page: '#131118',
  card: '#201D28',
  border: '#4A4558',
  divider: '#322E3D',
  text: '#ECEAF1',
  muted: '#ABA6B8',
  accent: '#B99AFF',
  onAccent: '#1D0838',
  positive: '#6BD47C',
  negative: '#FF8F87',
  warning: '#F2B955',
  mutedSoft: '#2E2A39',
  accentSoft: '#31254D',
  positiveSoft: '#1A3320',
  negativeSoft: '#41211F',
  warningSoft: '#3A2D14',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  strongShadow: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = {light, dark};

/** A meaning with both a colour and a soft ground, `${tone}Soft`. */
export type Tone = 'muted' | 'accent' | 'positive' | 'negative' | 'warning';
export type TextTone = Tone | 'text' | 'onHeader' | 'onAccent' | 'card';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const radius = {control: 8, card: 12, sheet: 24, round: 999} as const;
export const fontSize = {
  figure: 24,
  title: 18,
  body: 16,
  label: 14,
  caption: 12,
} as const;
export const size = {
  target: 44,
  control: 48,
  header: 60,
  tabBar: 64,
  addButton: 56,
  content: 720,
} as const;

const currentColors = (): Colors =>
  Appearance.getColorScheme() === 'dark' ? dark : light;

// One listener serves the app: in the browser, `useColorScheme` subscribes anew at each render.
const usePalette = create(currentColors);
Appearance.addChangeListener(() => usePalette.setState(currentColors(), true));

export const useColors = (): Colors => usePalette();

/** `StyleSheet.create` for styles that need colours. Returns a hook. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = new Map<Colors, T>(
    [light, dark].map(colors => [
      colors,
      StyleSheet.create(build(colors) as T & StyleSheet.NamedStyles<unknown>),
    ]),
  );
  return function useStyles() {
    return sheets.get(useColors()) as T;
  };
}

/** Green for money in, red for money out. */
export function toneOfSign(value: number): TextTone {
  if (value === 0) return 'text';
  return value > 0 ? 'positive' : 'negative';
}
