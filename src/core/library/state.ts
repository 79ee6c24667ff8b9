import type { Context } from './context';
import type { LibraryState, OpenProject, ProjectSummary, StorageNotice, UnreadableProject } from './library';
import type { Tombstone } from './syncPort';

/** What the library knows of one id. A project that is not there has no listing. */
export type Listing = ProjectSummary | UnreadableProject | Tombstone;

export function setListings({ store }: Context, listings: ReadonlyMap<string, Listing | undefined>): void {
  const given = [...listings.values()].filter((listing) => listing !== undefined);
  const merged = <Item extends Listing>(old: readonly Item[], added: Item[]): readonly Item[] => {
    const kept = old.filter(({ id }) => !listings.has(id));
    return kept.length === old.length && added.length === 0 ? old : [...kept, ...added];
  };
  store.setState(({ summaries, unreadable, tombstones }) => ({
    summaries: [
      ...merged(
        summaries,
        given.filter((listing) => 'title' in listing),
      ),
    ].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || (a.id < b.id ? -1 : 1)),
    unreadable: merged(
      unreadable,
      given.filter((listing) => 'reason' in listing),
    ),
    tombstones: merged(
      tombstones,
      given.filter((listing) => 'purged' in listing),
    ),
  }));
}

export function setListing(context: Context, id: string, listing: Listing | undefined): void {
  setListings(context, new Map([[id, listing]]));
}

export function setOpenProject({ store }: Context, id: string, open: OpenProject | undefined, isUnsaved = false): void {
  store.setState(({ projects: { [id]: _replaced, ...projects }, unsaved }) => {
    const others = unsaved.filter((other) => other !== id);
    return {
      projects: open ? { ...projects, [id]: open } : projects,
      unsaved: unsaved.includes(id) === isUnsaved ? unsaved : isUnsaved ? [...others, id] : others,
    };
  });
}

export function isSaveFailure({ kind }: StorageNotice): boolean {
  return kind === 'save-failed' || kind === 'storage-full';
}

/** Puts `notices` in place of those of the project that `isReplaced` picks. */
export function replaceNotices(
  { store }: Context,
  projectId: string,
  isReplaced: (notice: StorageNotice) => boolean,
  notices: readonly StorageNotice[] = [],
): void {
  const old = store.getState().notices;
  const kept = old.filter((notice) => notice.projectId !== projectId || !isReplaced(notice));
  if (kept.length < old.length || notices.length > 0) store.setState({ notices: [...kept, ...notices] });
}

export function awaitsAcceptance({ notices }: LibraryState, projectId: string): boolean {
  return notices.some((notice) => notice.kind === 'recovered' && notice.projectId === projectId);
}
