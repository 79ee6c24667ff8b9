interface Identified {
  readonly id: string;
}

/** The items that are not in the trash. */
export function living<Item extends { readonly deletedAt: string | null }>(items: readonly Item[]): Item[] {
  return items.filter((item) => item.deletedAt === null);
}

export function changeById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  change: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? change(item) : item));
}

/** Moves an item to the far side of its neighbour, so that items a filter hides keep their order. */
export function moveOnto<Item>(items: readonly Item[], moved: Item, neighbour: Item): Item[] {
  const from = items.indexOf(moved);
  const to = items.indexOf(neighbour);
  const result = [...items];
  if (from >= 0 && to >= 0) result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** `moveOnto`, for items known by their ids. */
export function moveOntoId<Item extends Identified>(items: readonly Item[], id: string, neighbourId: string): Item[] {
  const moved = items.find((item) => item.id === id);
  const neighbour = items.find((item) => item.id === neighbourId);
  return moved && neighbour ? moveOnto(items, moved, neighbour) : [...items];
}
