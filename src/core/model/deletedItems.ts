import { dropUnusedImages } from './images';
import { changeById } from './lists';
import type { Project } from './project';

/** The lists of a project whose items can be deleted and restored. */
const DELETABLE_LISTS = ['documents', 'sheets', 'cards'] as const;

export interface ItemAddress {
  readonly list: (typeof DELETABLE_LISTS)[number];
  readonly id: string;
}

export interface DeletedItem extends ItemAddress {
  readonly deletedAt: string;
}

interface Deletable {
  readonly id: string;
  readonly deletedAt: string | null;
}

function withDeletedAt(project: Project, { list, id }: ItemAddress, deletedAt: string | null): Project {
  return { ...project, [list]: changeById<Deletable>(project[list], id, (item) => ({ ...item, deletedAt })) };
}

/** The item keeps its place in its list, so that it is restored to where it was. */
export function deleteItem(project: Project, address: ItemAddress, now: Date): Project {
  return withDeletedAt(project, address, now.toISOString());
}

export function restoreItem(project: Project, address: ItemAddress): Project {
  return withDeletedAt(project, address, null);
}

/** Takes a deleted item out for good, with the images that only it showed and the cards' links to it. */
export function eraseItem(project: Project, { list, id }: ItemAddress): Project {
  const cards = project.cards.map((card) =>
    card.documentId === id ? { ...card, documentId: null, sceneId: null } : card,
  );
  const unlinked = { ...project, cards };
  return dropUnusedImages(project, { ...unlinked, [list]: unlinked[list].filter((item) => item.id !== id) });
}

/** The latest deletion first. */
export function deletedItems(project: Project): DeletedItem[] {
  return DELETABLE_LISTS.flatMap((list) =>
    project[list].flatMap(({ id, deletedAt }: Deletable) => (deletedAt === null ? [] : [{ list, id, deletedAt }])),
  ).sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}
