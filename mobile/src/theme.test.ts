import { darkColors, lightColors, tones } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['heading', 'body', 'secondary', 'primary', 'error'].flatMap((text) =>
    ['page', 'card', 'row'].map((surface) => [text, surface]),
  ),
  ...Object.values(tones).flatMap(({ text, surface }) => [
    [text, surface],
    ['body', surface],
  ]),
  ['heading', 'header'],
  ['onPrimary', 'primary'],
  ['onToast', 'toast'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5:1 for %s on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
