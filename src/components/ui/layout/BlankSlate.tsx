import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { BlankPage } from './BlankPage';

interface Props {
  title: string;
  /** What to do next. */
  hint?: string;
  /** In place of the blank page; `null` for none. */
  picture?: ReactNode;
  /** Its buttons. */
  children?: ReactNode;
}

/** Fills a screen that is empty, missing or has failed. */
export function BlankSlate({ title, hint, picture = <BlankPage />, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-8 pb-24 pt-6">
      {picture}
      <AppText
        kind="title"
        role="heading"
        aria-level={2}
        lower
        className="text-center"
        style={{ fontSize: 30, lineHeight: 38, paddingTop: 20 }}
      >
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="soft" className="max-w-[340px] text-center">
          {hint}
        </AppText>
      )}
      {children && <View className="w-full max-w-[300px] gap-3 pt-3">{children}</View>}
    </ScrollView>
  );
}
