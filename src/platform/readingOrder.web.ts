import type { View } from 'react-native';

const offset = (cell: HTMLElement, side: 'top' | 'left'): number => parseFloat(cell.style[side]);

export function restoreReadingOrder(list: View, cellTestId: string): void {
  const cells = [...(list as unknown as HTMLElement).querySelectorAll<HTMLElement>(`[data-testid="${cellTestId}"]`)];
  const sorted = [...cells].sort(
    (a, b) => offset(a, 'top') - offset(b, 'top') || offset(a, 'left') - offset(b, 'left'),
  );
  if (sorted.every((cell, index) => cell === cells[index])) return;
  // Moving an element blurs it, so the others move around the one that has the focus.
  const focused = sorted.findIndex((cell) => cell.contains(document.activeElement));
  const still = Math.max(focused, 0);
  sorted[still].before(...sorted.slice(0, still));
  sorted[still].after(...sorted.slice(still + 1));
}
