import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Swash } from '../primitives/Swash';

/** `children` is the section's action, shown at its right. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-11 flex-row items-end justify-between gap-2 pt-2">
      <View className="shrink">
        <AppText kind="section" role="heading" aria-level={2} lower>
          {title}
        </AppText>
        <Swash width={48} />
      </View>
      {children}
    </View>
  );
}
