import { darkColors, darkStatusColors, lightColors, lightStatusColors } from '@themes/colors';

const MIN_CONTRAST_RATIO = 4.5;

const TONES = ['primary', 'error', 'warning', 'info', 'success'];
const SURFACES = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];

const TEXT_AND_BACKGROUND_NAMES = [
  ...['onSurface', 'onSurfaceVariant', ...TONES].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onAccent', 'accent'],
  ['onAppBar', 'appBar'],
  ['onAppBarVariant', 'appBar'],
  ['onAppBar', 'appBarControl'],
  ['inverseOnSurface', 'inverseSurface'],
  ['signatureHint', 'signaturePaper'],
];

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the ratio of #777777 on white is 4.48', () => {
  expect(calculateContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightColors, lightStatusColors],
  ['dark', darkColors, darkStatusColors],
])('the %s theme', (_name, colors, statusColors) => {
  test.each(TEXT_AND_BACKGROUND_NAMES)('has enough contrast for %s on %s', (text, background) => {
    const ratio = calculateContrastRatio(colors[text], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(Object.keys(statusColors))('has enough contrast for the %s chip', (status) => {
    const { text, container } = statusColors[status];

    expect(calculateContrastRatio(text, container)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
