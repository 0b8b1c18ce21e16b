const fontSizes = require('./src/shared/theme/fontSizes.json');
const palette = require('./src/shared/theme/palette.json');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));
const convertToKebabCase = (name) => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const getVariableName = (colorName) => `--color-${convertToKebabCase(colorName)}`;
const convertToChannels = (hexColor) =>
  hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(' ');
const createColorVariables = (colors) =>
  mapEntries(colors, ([name, hexColor]) => [getVariableName(name), convertToChannels(hexColor)]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...mapEntries(palette.light, ([name]) => [
        convertToKebabCase(name),
        `rgb(var(${getVariableName(name)}) / <alpha-value>)`,
      ]),
    },
    // No line heights: a fixed one clips Arabic diacritics.
    fontSize: mapEntries(fontSizes, ([name, size]) => [name, `${size}px`]),
    extend: {
      fontFamily: { brand: ['DMSerifDisplay_400Regular'] },
      borderRadius: { control: '12px', card: '16px', sheet: '20px' },
      spacing: { touch: '48px', control: '52px', row: '56px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palette.dark) },
      }),
  ],
};
