import { routes } from '@/constants/routes';
import { moveSheet, renameSheet, sheetSummary } from '@/core/model/sheets';
import type { SheetTemplate, StorySheet } from '@/core/model/storySheet';
import { templateName } from '@/i18n/sheetNames';

import type { Entry } from './entry';
import type { ProjectActions } from './useProjectActions';

export function sheetEntry(
  sheet: StorySheet,
  template: SheetTemplate | undefined,
  group: string,
  actions: ProjectActions,
): Entry {
  const { id, name } = sheet;
  const { projectId, go, change } = actions;
  return {
    key: id,
    group,
    title: name,
    mark: 'initial',
    describe: () => {
      if (!template) return '';
      const isUnderItsTemplate = group === template.id;
      return [!isUnderItsTemplate && templateName(template), sheetSummary(sheet, template)].filter(Boolean).join(' · ');
    },
    open: () => go(routes.sheet(projectId, id)),
    rename: (renamed) => change((project) => renameSheet(project, id, renamed)),
    moveOnto: (neighbourId) => change((project) => moveSheet(project, id, neighbourId)),
    remove: () => actions.deleteItem(name, { list: 'sheets', id }),
  };
}
