const defaultTheme = require('tailwindcss/defaultTheme');
const { FONT_FAMILIES, THEME_COLORS } = require('./src/constants/theme');

const mapEntries = (object, mapEntry) =>
  Object.fromEntries(Object.entries(object).map(mapEntry));

const toColorVariables = colors =>
  mapEntries(colors, ([name, value]) => [`--color-${name}`, value]);

const toPixels = ([name, value]) => [
  name,
  value.endsWith('rem') ? `${parseFloat(value) * 16}px` : value,
];

const createFontSize = (size, lineHeight) => [
  `${size / 16}rem`,
  `${lineHeight / 16}rem`,
];

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  corePlugins: { fontWeight: false },
  theme: {
    colors: mapEntries(THEME_COLORS.light, ([name]) => [
      name,
      `var(--color-${name})`,
    ]),
    // Only text follows the user's text size, so only font sizes are in rem.
    spacing: mapEntries(defaultTheme.spacing, toPixels),
    borderRadius: {
      field: '16px',
      card: '24px',
      banner: '28px',
      full: '9999px',
    },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      title: createFontSize(32, 38),
      heading: createFontSize(22, 28),
      headline: createFontSize(18, 24),
      body: createFontSize(16, 22),
      secondary: createFontSize(14, 19),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': toColorVariables(THEME_COLORS.dark),
        },
      }),
  ],
};
