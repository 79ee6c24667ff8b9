import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Swash } from '../primitives/Swash';

interface Props {
  title: string;
  /** The title is the writer's, so it keeps its capitals. */
  verbatim?: boolean;
  /** The section's action, shown at its right. */
  children?: ReactNode;
}

export function SectionHeading({ title, verbatim, children }: Props): ReactElement {
  return (
    <View className="min-h-11 flex-row items-end justify-between gap-2 pt-2">
      <View className="shrink">
        <AppText kind="section" role="heading" aria-level={2} lower={!verbatim}>
          {title}
        </AppText>
        <Swash width={48} />
      </View>
      {children}
    </View>
  );
}
