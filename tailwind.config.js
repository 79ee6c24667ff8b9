// The values are in src/theme/palette.ts, which sets these variables.
const ROLES =
  'screen card raised page heading body soft muted accent accentLabel wash danger hairline edge outline scrim';

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/components/**/*.tsx', './src/providers/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(ROLES.split(' ').map((role) => [role, `var(--${role})`])),
      // On phones the preset makes `border-hairline` a width as well, which would draw all four sides.
      borderWidth: { hairline: undefined },
      borderRadius: { panel: '22px' },
      maxWidth: { content: '720px' },
    },
  },
};
