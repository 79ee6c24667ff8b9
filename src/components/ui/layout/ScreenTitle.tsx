import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Swash } from '../primitives/Swash';

interface Props {
  title: string;
  caption?: string;
  /** A line of facts under the title. */
  detail?: string;
  /** The title is the writer's, so it keeps its capitals. */
  verbatim?: boolean;
}

const LONG_TITLE = 18;

/** Has no gutter of its own, so that it can scroll with a list or a form. */
export function ScreenTitle({ title, caption, detail, verbatim }: Props): ReactElement {
  return (
    <View className="pb-2">
      {caption !== undefined && (
        <AppText kind="caption" numberOfLines={1}>
          {caption}
        </AppText>
      )}
      <AppText
        kind="title"
        role="heading"
        aria-level={1}
        lower={!verbatim}
        numberOfLines={3}
        style={title.length > LONG_TITLE && { fontSize: 28, lineHeight: 37 }}
      >
        {title}
      </AppText>
      <Swash width={92} />
      {detail !== undefined && (
        <AppText kind="detail" color="soft" className="pt-2">
          {detail}
        </AppText>
      )}
    </View>
  );
}
