import {palettes} from '../../src/utils/theme';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const TONES = ['muted', 'accent', 'positive', 'negative', 'warning'];
const PAIRS = [
  ['onHeader', 'header'],
  ['onAccent', 'accent'],
  ['onAccent', 'negative'],
  ...['text', ...TONES].flatMap(tone => [
    [tone, 'page'],
    [tone, 'card'],
  ]),
  ...TONES.flatMap(tone =>
    [tone, 'text', 'accent'].map(ink => [ink, `${tone}Soft`]),
  ),
];

test.each(Object.entries(palettes))(
  '%s text keeps a contrast of 4.5',
  (_, colors) => {
    const weak = PAIRS.filter(pair => {
      const [darker, lighter] = pair
        .map(name => luminance(colors[name]))
        .sort((a, b) => a - b);
      return (lighter + 0.05) / (darker + 0.05) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
