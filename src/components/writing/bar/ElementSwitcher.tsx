import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/primitives/AppText';
import { Touchable } from '@/components/ui/primitives/Touchable';
import { ELEMENT_CYCLE } from '@/core/model/elements';
import { haptics } from '@/platform/haptics';

import { useFormat } from '../useFormat';
import { useSession } from '../useSession';

/** All six elements in view, so that any of them is one tap away. */
export function ElementSwitcher({ fullNames }: { fullNames: boolean }): ReactElement {
  const { t } = useTranslation(['writing', 'common']);
  const session = useSession();
  const current = useFormat(({ style }) => style);

  const choose = (style: string): void => {
    haptics.select();
    session.run({ name: 'setStyle', style });
  };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('element')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="grow px-1"
    >
      {ELEMENT_CYCLE.map((style) => {
        const name = t(`common:styles.${style}`);
        const isOn = style === current;
        return (
          <Touchable
            key={style}
            keepsFocus
            role="radio"
            aria-label={name}
            aria-checked={isOn}
            className="grow justify-center"
            onPress={() => choose(style)}
          >
            <View
              className={`h-8 justify-center rounded-full ${fullNames ? 'px-3' : 'px-1.5'} ${isOn ? 'bg-accent' : 'bg-transparent'}`}
            >
              <AppText
                kind="strong"
                color={isOn ? 'accentLabel' : 'soft'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="text-center"
                style={{ fontSize: fullNames ? 14 : 12.5 }}
              >
                {fullNames ? name : t(`shortElements.${style}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
