import { type ColorName, DARK_COLORS, LIGHT_COLORS } from '@/lib/theme';

const TONES = ['neutral', 'brand', 'success', 'warning', 'danger', 'info'] as const;

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineColors(['text', 'secondaryText', ...TONES], ['background', 'surface']),
  ...combineColors(['text', 'secondaryText', 'brand'], ['fill']),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['secondaryText', 'brandTint'], // The description of a selected option.
  ['secondaryText', 'border'], // A disabled button.
  ['onPrimary', 'primary'],
  ['primary', 'onPrimary'], // The button on the balance card.
  ['surface', 'text'], // A toast and the offline banner.
];

const GRAPHIC_PAIRS = [
  ...combineColors(['primary', 'inactive'], ['background', 'surface']),
  ['surface', 'success'], // The check mark of a completed step.
];

/** The relative luminance of a `#rrggbb` color, as WCAG 2.2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#0000ff', 8.59],
])('the contrast ratio of %s on white is %d', (color, expected) => {
  expect(getContrastRatio(color, '#ffffff')).toBeCloseTo(expected);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_, colors) => {
  test.each(TEXT_PAIRS)(
    '%s text on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(GRAPHIC_PAIRS)(
    'a %s graphic on %s has a contrast of at least 3',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
