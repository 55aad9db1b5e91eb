import {darkTheme, lightTheme} from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/[0-9a-f]{2}/gi)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns [description, foreground, background] for every pairing that components draw. */
function listColorPairs({colors, tones, accents}) {
  const grounds = {
    canvas: colors.background,
    surface: colors.surface,
    'a selected row': tones.primary.background,
  };
  const texts = {
    text: colors.onSurface,
    'secondary text': colors.onSurfaceVariant,
    ...Object.fromEntries(
      Object.entries(tones).map(([name, tone]) => [
        `${name} text`,
        tone.foreground,
      ]),
    ),
  };
  return [
    ...Object.entries(texts).flatMap(([textName, text]) =>
      Object.entries(grounds).map(([groundName, ground]) => [
        `${textName} on ${groundName}`,
        text,
        ground,
      ]),
    ),
    ...Object.entries(tones).map(([name, tone]) => [
      `${name} pill`,
      tone.foreground,
      tone.background,
    ]),
    ...Object.entries(accents).map(([name, accent]) => [
      `${name} tile icon`,
      colors.onAccent,
      accent,
    ]),
    ['filled button', colors.onFill, colors.fill],
    ['danger button', colors.onFill, colors.dangerFill],
    ['disabled button', colors.onSurfaceVariant, colors.outline],
    ['toast', colors.inverseOnSurface, colors.inverseSurface],
    ['camera text', colors.onCamera, colors.camera],
    ['signature', colors.ink, colors.paper],
  ];
}

test('black on white has the contrast that WCAG gives it', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every colour pair of the %s theme has a contrast of 4.5', (_, theme) => {
  const failingPairs = listColorPairs(theme).filter(
    ([, foreground, background]) =>
      getContrast(foreground, background) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
