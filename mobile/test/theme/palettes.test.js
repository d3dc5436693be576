import { SESSION_SPORTS } from '@tercet/engine';

import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palettes.js';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_KEYS = [
  'text',
  'secondaryText',
  'brand',
  'success',
  'warning',
  'danger',
  ...SESSION_SPORTS,
];

/** Returns the WCAG relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both palettes have the same keys', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(['background', 'surface', 'raisedSurface'])(
    'has 4.5:1 text contrast on %s',
    (surfaceKey) => {
      const lowContrastKeys = TEXT_KEYS.filter(
        (textKey) => calculateContrast(palette[textKey], palette[surfaceKey]) < MIN_TEXT_CONTRAST,
      );
      expect(lowContrastKeys).toEqual([]);
    },
  );

  test('has 4.5:1 text contrast on brand', () => {
    expect(calculateContrast(palette.onBrand, palette.brand)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
