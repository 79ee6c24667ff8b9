import ChevronGlyph from 'lucide-static/icons/chevron-right.svg';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Icon, type Glyph } from '../primitives/Icon';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  value?: string;
  glyph?: Glyph;
  /** A mark at the right, in place of the chevron. It must not be a control when the row can be pressed. */
  trailing?: ReactNode;
}

/** One line of a settings-like list. With `onPress` the whole row is the control. */
export function Row({ label, detail, value, glyph, trailing, ...touch }: Props): ReactElement {
  const frame = 'min-h-[52px] flex-row items-center gap-3 border-b border-hairline py-2';
  const content = (
    <>
      {glyph && <Icon glyph={glyph} size={19} color="muted" />}
      <View className="flex-1">
        <AppText>{label}</AppText>
        {detail !== undefined && <AppText kind="detail">{detail}</AppText>}
      </View>
      {value !== undefined && (
        <AppText color="muted" numberOfLines={2} className="max-w-[50%] text-right">
          {value}
        </AppText>
      )}
      {trailing === undefined && touch.onPress ? <Icon glyph={ChevronGlyph} size={16} color="muted" /> : trailing}
    </>
  );
  if (!touch.onPress) return <View className={frame}>{content}</View>;
  return (
    <Touchable className={frame} {...touch}>
      {content}
    </Touchable>
  );
}
