import type { ReadContext } from './format';

const ITEMS_PER_SLICE = 500;

/** `forEach` for long lists: it pauses now and then with its progress from 0 to 1. */
export async function eachInSlices<Item>(
  items: readonly Item[],
  pause: ReadContext['pause'],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_SLICE === 0) await pause(index / items.length);
    visit(items[index], index);
  }
}
