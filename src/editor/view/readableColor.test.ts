import fc from 'fast-check';

import { PALETTES } from '@/theme/palette';

import { contrast, readableColor } from './readableColor';

test('contrast is WCAG’s', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

test('any colour can be read in either theme, and one that already can is left alone', () => {
  const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(color, fc.constantFrom('dark', 'light'), (chosen, scheme) => {
      const { page } = PALETTES[scheme];
      expect(contrast(readableColor(chosen, scheme), page)).toBeGreaterThanOrEqual(4.5);
      if (contrast(chosen, page) >= 4.5) expect(readableColor(chosen, scheme)).toBe(chosen);
    }),
    { seed: 3 },
  );
});
