import { PALETTES, type Scheme } from '@/theme/palette';

const LEAST_CONTRAST = 4.5;
const STEP = 0.05;

const channelsOf = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(channels: readonly number[]): number {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(a: string, b: string): number {
  const [darker, lighter] = [a, b].map((hex) => luminance(channelsOf(hex)) + 0.05).sort((x, y) => x - y);
  return lighter / darker;
}

/** A colour chosen for white paper, moved towards the theme's text colour until it can be read on screen. */
export function readableColor(color: string, scheme: Scheme): string {
  const { page, body } = PALETTES[scheme];
  const from = channelsOf(color);
  const to = channelsOf(body);
  // Black means plain text, which on a dark page is light and not the dimmest grey that passes.
  if (scheme === 'dark' && Math.max(...from) < 48) return body;
  for (let share = 0; share < 1; share += STEP) {
    const mixed = from.map((channel, at) => Math.round(channel + (to[at] - channel) * share));
    const hex = `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
    if (contrast(hex, page) >= LEAST_CONTRAST) return hex;
  }
  return body;
}
