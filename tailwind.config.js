const path = require('node:path');
const plugin = require('tailwindcss/plugin');

const tokens = require('./src/theme/tokens.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toPixels = (value) => `${value}px`;
const toVariableName = (name) => `--color-${toKebabCase(name)}`;
const toRgbChannels = (hexColor) => Buffer.from(hexColor.slice(1), 'hex').join(' ');

function mapTokens(group, convertValue, convertName = toKebabCase) {
  return Object.fromEntries(
    Object.entries(group).map(([name, value]) => [convertName(name), convertValue(value, name)]),
  );
}

// Each color class reads a CSS variable, so one class serves both color schemes.
const colorVariablesPlugin = plugin(({ addBase }) => {
  addBase({
    ':root': mapTokens(tokens.colors.light, toRgbChannels, toVariableName),
    '@media (prefers-color-scheme: dark)': {
      ':root': mapTokens(tokens.colors.dark, toRgbChannels, toVariableName),
    },
  });
});

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute paths, because the dev entry loads this file from its own directory.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/**/*.tsx')],
  presets: [require('nativewind/preset')],
  // The colors follow the media query above in either mode. With the default, 'media', NativeWind
  // throws in the development preview when the stylesheet loads.
  darkMode: 'class',
  // Phones get no CSS reset, and this one would override the placeholder color in the preview.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(
        tokens.colors.light,
        (_, name) => `rgb(var(${toVariableName(name)}) / <alpha-value>)`,
      ),
    },
    // Each weight is a separate font file, so `font-bold` selects a family, not a weight.
    fontWeight: {},
    fontSize: mapTokens(tokens.textStyles, (style) => [
      toPixels(style.size),
      toPixels(style.lineHeight),
    ]),
    extend: {
      fontFamily: tokens.fontFamilies,
      borderRadius: mapTokens(tokens.radii, toPixels),
      spacing: mapTokens(tokens.spacing, toPixels),
    },
  },
  plugins: [colorVariablesPlugin],
};
