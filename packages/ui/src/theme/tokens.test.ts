import { COLORS_BY_SCHEME } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'surfaceElevated', 'surfaceInset', 'control'];
const TEXT_ROLES = ['textPrimary', 'textSecondary', 'textTertiary'];
const TONES = ['neutral', 'brand', 'success', 'warning', 'danger'];

/** The WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastColors(foregrounds, background, minContrast = MIN_TEXT_CONTRAST) {
  return foregrounds.filter((color) => !(calculateContrast(color, background) >= minContrast));
}

it('detects a grey just below the text contrast limit', () => {
  expect(listLowContrastColors(['#767676', '#777777'], '#FFFFFF')).toEqual(['#777777']);
});

describe.each(Object.entries(COLORS_BY_SCHEME))('%s scheme', (_scheme, colors) => {
  it.each(SURFACES)('keeps every text colour readable on %s', (surface) => {
    const textColors = [
      ...TEXT_ROLES.map((role) => colors[role]),
      ...TONES.map((tone) => colors[tone].text),
    ];

    expect(listLowContrastColors(textColors, colors[surface])).toEqual([]);
  });

  it.each(TONES)('keeps text readable on the %s tint', (tone) => {
    const textColors = [colors[tone].text, colors.textPrimary, colors.textSecondary];

    expect(listLowContrastColors(textColors, colors[tone].tint)).toEqual([]);
  });

  it('keeps text readable on solid buttons', () => {
    const fills = [colors.brand.solid, colors.destructive];

    expect(listLowContrastColors(fills, colors.textOnSolid)).toEqual([]);
  });

  it('keeps text readable on the inverse surface', () => {
    expect(listLowContrastColors([colors.textInverse], colors.surfaceInverse)).toEqual([]);
  });

  it('keeps accents and control outlines visible on a card', () => {
    const graphicColors = [
      ...Object.values(colors.accent),
      colors.neutral.solid,
      colors.brand.solid,
    ];

    expect(listLowContrastColors(graphicColors, colors.surface, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});
