import { dropUnusedImages } from './images';
import { changeById, moveOntoId } from './lists';
import type { Project } from './project';
import { sheetTemplatesOf } from './sheetTemplates';
import { withValue, type SheetTemplate, type StorySheet } from './storySheet';

export function findSheet(project: Pick<Project, 'sheets'>, id: string): StorySheet | undefined {
  return project.sheets.find((sheet) => sheet.id === id);
}

export function addSheet(
  project: Project,
  { id, templateId, name }: Pick<StorySheet, 'id' | 'templateId' | 'name'>,
): Project {
  const sheet = { id, templateId, name: name.trim(), values: {}, deletedAt: null };
  return { ...project, sheetTemplates: sheetTemplatesOf(project), sheets: [...project.sheets, sheet] };
}

function changeSheet(project: Project, id: string, change: (sheet: StorySheet) => StorySheet): Project {
  return { ...project, sheets: changeById(project.sheets, id, change) };
}

export function renameSheet(project: Project, id: string, name: string): Project {
  return changeSheet(project, id, (sheet) => ({ ...sheet, name: name.trim() }));
}

export function moveSheet(project: Project, id: string, neighbourId: string): Project {
  return { ...project, sheets: moveOntoId(project.sheets, id, neighbourId) };
}

export function setSheetValue(project: Project, id: string, key: string, value: StorySheet['values'][string]): Project {
  return changeSheet(project, id, (sheet) => withValue(sheet, key, value));
}

/** An empty `imageId` clears the field. The image that it replaces leaves the project. */
export function setSheetImage(project: Project, id: string, key: string, imageId: string): Project {
  return dropUnusedImages(project, setSheetValue(project, id, key, imageId));
}

/** The first line written on a sheet, to tell it apart in a list. */
export function sheetSummary({ values }: StorySheet, template: SheetTemplate): string {
  const written = template.fields.flatMap(({ key, type }) => (type === 'image' ? [] : (values[key] ?? [])));
  return (
    written
      .find((text) => text.trim() !== '')
      ?.trim()
      .split('\n', 1)[0] ?? ''
  );
}
