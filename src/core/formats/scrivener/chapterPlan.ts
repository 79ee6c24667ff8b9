import { isChapterHeading } from '../text/chapterHeadings';
import { flatten, type BinderItem } from './binder';

const PART = /^(?:(?:\S+ )?(?:part|partie|parte|book|livre|libro|volume|volumen|tome|act|acte|acto))(?: |$)/i;

const isFolder = ({ type }: BinderItem): boolean => type === 'Folder';

/** A part, or any other folder that holds chapters rather than scenes. */
function holdsChapters(item: BinderItem): boolean {
  if (!isFolder(item) || /^(chap|cap[ií]t)/i.test(item.title)) return false;
  return PART.test(item.title) || item.children.some((child) => isFolder(child) || isChapterHeading(child.title));
}

/**
 * Groups the draft's items into chapters, in binder order, as Scrivener's own novel format compiles them: the first
 * item of a group names the chapter, and those below it are its scenes. A part's folder is a group by itself.
 */
export function chapterPlan(items: readonly BinderItem[]): BinderItem[][] {
  return items.flatMap((item) => (holdsChapters(item) ? [[item], ...chapterPlan(item.children)] : [flatten([item])]));
}
