import palette from '../palette.json';

const TEXT_PAIRS = [
  ...['foreground', 'muted', 'accent', 'credit', 'danger', 'note'].flatMap((textColor) => [
    [textColor, 'background'],
    [textColor, 'surface'],
  ]),
  ['onAccent', 'accent'],
  ['accent', 'accentSoft'],
  ['danger', 'dangerSoft'],
  ['note', 'noteSoft'],
];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  test.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (...colorNames) => {
    const levels = colorNames.map((name) => calculateLuminance(palette[scheme][name]) + 0.05);

    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
  });
});
