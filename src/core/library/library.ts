import type { StoreApi } from 'zustand/vanilla';

import type { ImageAsset, Project, ProjectBundle, ProjectChange, ProjectKind, Reversible } from '../model/project';

/** What the library lists without reading any text. */
export interface ProjectSummary {
  readonly id: string;
  readonly title: string;
  readonly kind: ProjectKind;
  readonly wordCount: number;
  readonly updatedAt: string;
  readonly deletedAt: string | null;
}

export type OpenProject =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly project: Project }
  | { readonly status: 'unavailable'; readonly reason: 'missing' | 'damaged' | 'newer-format' | 'open-elsewhere' };

export interface LibraryState {
  readonly status: 'loading' | 'ready' | 'failed';
  readonly summaries: readonly ProjectSummary[];
  readonly projects: Readonly<Record<string, OpenProject | undefined>>;
}

/** The one owner of stored projects. */
export interface Library {
  readonly store: StoreApi<LibraryState>;
  /** Stores a new project, whole or not at all, and leaves it open. */
  add(bundle: ProjectBundle): Promise<void>;
  /** Reads the whole project into `projects`, once. Rejects if it is unavailable. */
  open(projectId: string): Promise<Project>;
  /**
   * Changes an open project at once in memory, stamps what changed, and saves it: promptly, or on the autosave
   * timer for `typing`. A failed save is reported in the state and retried.
   */
  update(projectId: string, change: ProjectChange, options?: { typing?: boolean }): void;
  /** Like `update`, for a change that spans text, comments and cards. Returns its undo. */
  updateReversibly(projectId: string, change: (project: Project) => Reversible): () => void;
  /** Applies a change that needs new image files, and saves both, whole or not at all. Rejects on failure. */
  commit(projectId: string, change: ProjectChange, images: ProjectBundle['images']): Promise<void>;
  readImage(projectId: string, image: ImageAsset): Promise<Uint8Array>;
  /** Collects the typing that editors still hold, then saves everything. Rejects if a save fails. */
  flush(): Promise<void>;
  /** An open editor registers how `flush` collects its typing. Returns the way to unregister. */
  registerEditor(projectId: string, collectTyping: () => Promise<void>): () => void;
}
