import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectActions } from '@/components/outline/useProjectActions';
import { NotFound } from '@/components/ui/layout/NotFound';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenTitle } from '@/components/ui/layout/ScreenTitle';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { TopBar } from '@/components/ui/layout/TopBar';
import { AppText } from '@/components/ui/primitives/AppText';
import { Button } from '@/components/ui/primitives/Button';
import { LiveField } from '@/components/ui/primitives/LiveField';
import { routes } from '@/constants/routes';
import { findSheet, renameSheet } from '@/core/model/sheets';
import { findSheetTemplate } from '@/core/model/sheetTemplates';
import { useChangeProject } from '@/hooks/useChangeProject';
import { useGoBack } from '@/hooks/useGoBack';
import { useProject } from '@/hooks/useProject';
import { nameError } from '@/i18n/nameError';
import { templateName } from '@/i18n/sheetNames';

import { SheetValue } from './SheetValue';

/** A story sheet, as a form built from its template. */
export function SheetScreen({ sheetId }: { sheetId: string }): ReactElement {
  const { t } = useTranslation(['sheets', 'outline']);
  const { projectId, go } = useProjectActions();
  const changeProject = useChangeProject();
  const goBack = useGoBack(routes.sheets(projectId));
  const sheet = useProject((project) => findSheet(project, sheetId));
  const template = useProject((project) => sheet && findSheetTemplate(project, sheet.templateId));
  if (!sheet || sheet.deletedAt || !template) return <NotFound />;

  return (
    <Screen>
      <TopBar onBack={goBack}>
        <Button
          look="plain"
          label={t('editTemplate')}
          onPress={() => go(routes.sheetTemplate(projectId, template.id))}
        />
      </TopBar>
      <ScrollBody>
        <ScreenTitle verbatim caption={templateName(template)} title={sheet.name} />
        <LiveField
          label={t('outline:name')}
          value={sheet.name}
          autoCapitalize="words"
          errorOf={nameError}
          onSave={(name) => changeProject((project) => renameSheet(project, sheetId, name), { typing: true })}
        />
        {template.fields.map((field) => (
          <SheetValue key={field.key} sheetId={sheetId} field={field} value={sheet.values[field.key]} />
        ))}
        {template.fields.length === 0 && <AppText color="muted">{t('noFields')}</AppText>}
      </ScrollBody>
    </Screen>
  );
}
