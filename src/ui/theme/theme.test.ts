import { THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

test('black on white has the maximum contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.values(THEMES))('$scheme theme', ({ colors, palette, tints }) => {
  test.each([
    ...listPairs(
      ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'],
      ['background', 'surface', 'surfaceMuted'],
    ),
    ...listPairs(['onAccent'], ['accent', 'success', 'danger']),
    ...listPairs(['onInverse', 'accentOnInverse'], ['surfaceInverse']),
    ['text', 'surfaceRaised'],
  ])('%s is readable on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tints))('the text of the %s tint is readable on its fill', (_name, { text, fill }) => {
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listPairs(Object.keys(palette), ['background', 'surface']))(
    '%s text is readable on %s',
    (name, background) => {
      expect(calculateContrast(palette[name].text, colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(Object.entries(palette))('onSolid is readable on solid %s', (_name, { solid }) => {
    expect(calculateContrast(colors.onSolid, solid)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(palette))('the %s marker is visible on surface', (_name, { marker }) => {
    expect(calculateContrast(marker, colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(listPairs(['control', 'courseMarker', 'assignmentMarker', 'planMarker'], ['background', 'surface']))(
    '%s is visible on %s',
    (foreground, background) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
