import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceProps } from '@/components/ui/pickers/choice';
import { SelectField } from '@/components/ui/pickers/SelectField';
import { PROJECT_KINDS, type ProjectKind } from '@/core/model/project';

export function TemplateField(field: Omit<ChoiceProps<ProjectKind>, 'options'>): ReactElement {
  const { t } = useTranslation();
  return <SelectField {...field} options={PROJECT_KINDS.map((value) => ({ value, label: t(`templates.${value}`) }))} />;
}
