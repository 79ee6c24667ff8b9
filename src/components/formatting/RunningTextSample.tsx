import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/primitives/AppText';
import type { RunningText } from '@/core/model/document';
import { fillSlot } from '@/core/model/printed';
import type { Project } from '@/core/model/project';
import { RUNNING_TEXT_SLOTS, type RunningTexts } from '@/core/model/runningText';

/** A script's first page has no header. */
const SAMPLE_PAGE = '2';
const RULE_WIDTHS = ['100%', '94%', '62%'] as const;

/** The top and the foot of a page, with the tokens filled in. */
export function RunningTextSample({ project, texts }: { project: Project; texts: RunningTexts }): ReactElement {
  const { t } = useTranslation('formatting');
  const label = t('sample', { page: SAMPLE_PAGE });

  const band = (text: RunningText): ReactElement => {
    const filled = RUNNING_TEXT_SLOTS.map((slot) => fillSlot(text[slot], project).join(SAMPLE_PAGE));
    // Sides of equal width keep the centre in the centre.
    const side = filled[1] === '' ? 'shrink' : 'grow basis-1/4';
    return (
      <View className="min-h-[17px] flex-row justify-between gap-2">
        {RUNNING_TEXT_SLOTS.map((slot, index) => (
          <AppText
            key={slot}
            kind="detail"
            color="body"
            numberOfLines={2}
            className={slot === 'center' ? 'shrink' : side}
            style={{ textAlign: slot }}
          >
            {filled[index]}
          </AppText>
        ))}
      </View>
    );
  };

  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <AppText kind="caption">{label}</AppText>
      <View className="gap-2 rounded-lg border border-edge bg-page px-4 py-3">
        {band(texts.header)}
        {RULE_WIDTHS.map((width) => (
          <View key={width} className="h-[3px] rounded-full bg-edge" style={{ width }} />
        ))}
        {band(texts.footer)}
      </View>
    </View>
  );
}
