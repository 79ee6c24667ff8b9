import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/primitives/AppText';

/** More than two lines can show, so that a comment on a whole chapter lays out as quickly as any. */
const SHOWN_CHARACTERS = 300;

/** The words that a comment is about. */
export function Quotation({ text, isDeleted }: { text: string; isDeleted?: boolean }): ReactElement | null {
  if (text === '') return null;
  return (
    <View className="border-l-2 border-accent pl-2.5">
      <AppText color="soft" numberOfLines={2} style={isDeleted && { textDecorationLine: 'line-through' }}>
        {text.slice(0, SHOWN_CHARACTERS)}
      </AppText>
    </View>
  );
}
