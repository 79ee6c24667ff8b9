export const CARD_COLORS = ['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'purple', 'grey'] as const;
export type CardColor = (typeof CARD_COLORS)[number];

export const CARD_TITLE_LIMIT = 80;
export const CARD_SUMMARY_LIMIT = 1000;

export interface IndexCard {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly color: CardColor;
  readonly documentId: string | null;
  /** The `id` of a scene heading. It stays while the scene is cut, so that a paste or an undo mends the link. */
  readonly sceneId: string | null;
  readonly deletedAt: string | null;
}
