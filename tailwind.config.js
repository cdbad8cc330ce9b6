const { FONTS, PALETTES } = require('./src/ui/tokens');

const variables = (palette) => Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, hex]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: FONTS,
    // Each weight of Manrope is a family of its own; a font weight on top would make Android fall back.
    fontWeight: {},
    fontSize: {
      hero: ['56px', { lineHeight: '62px', letterSpacing: '-1.5px' }],
      display: ['40px', { lineHeight: '46px', letterSpacing: '-1px' }],
      title: ['30px', { lineHeight: '36px', letterSpacing: '-0.8px' }],
      greeting: ['25px', { lineHeight: '30px', letterSpacing: '-0.8px' }],
      heading: ['20px', { lineHeight: '26px', letterSpacing: '-0.3px' }],
      body: ['15px', '21px'],
      small: ['13px', '18px'],
    },
    extend: { borderRadius: { tile: '14px', card: '20px', sheet: '28px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
  ],
};
