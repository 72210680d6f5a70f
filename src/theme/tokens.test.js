import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'accent', 'info', 'breeding', 'danger'];
const COLOR_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [text, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Muted`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['text', 'segment'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s text colour meets WCAG AA', (_scheme, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    (pair) => getContrastRatio(pair.map((name) => colors[name])) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
