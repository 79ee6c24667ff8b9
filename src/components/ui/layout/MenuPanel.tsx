import type { ReactElement } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/useTheme';

import { AppText } from '../primitives/AppText';
import { Icon, type Glyph } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { useOverlay } from '../sheets/Overlay';

export interface MenuItem {
  readonly label: string;
  readonly glyph?: Glyph;
  readonly isDestructive?: boolean;
  readonly disabled?: boolean;
  /** Runs once the menu has closed. */
  readonly onPress: () => void;
}

/** The menu's button, in the window's coordinates. */
export interface MenuAnchor {
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

const WIDTH = 256;
const MARGIN = 12;

export function MenuPanel({ anchor, items }: { anchor: MenuAnchor; items: readonly MenuItem[] }): ReactElement {
  const { shadows } = useTheme();
  const { progress, close } = useOverlay();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const opensDown = anchor.top < height / 2;
  const place = opensDown
    ? { top: anchor.bottom, maxHeight: height - anchor.bottom - insets.bottom - MARGIN }
    : { bottom: height - anchor.top, maxHeight: anchor.top - insets.top - MARGIN };
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: WIDTH, left: Math.max(anchor.right - WIDTH, MARGIN), ...place },
        { opacity: progress, transformOrigin: opensDown ? 'top right' : 'bottom right' },
        { transform: [{ scale: progress.interpolate({ inputRange: [0, 1], outputRange: [0.6, 1] }) }] },
      ]}
    >
      <View
        className="shrink overflow-hidden rounded-2xl border border-edge bg-raised"
        style={{ boxShadow: shadows.floating }}
      >
        <ScrollView role="menu" keyboardShouldPersistTaps="always">
          {items.map(({ label, glyph, isDestructive, disabled, onPress }, index) => (
            <Touchable
              key={label}
              role="menuitem"
              disabled={disabled}
              className={`flex-row items-center gap-3 border-hairline px-4 py-3 ${index > 0 ? 'border-t' : ''}`}
              onPress={() => close(onPress)}
            >
              {glyph && <Icon glyph={glyph} size={18} color={isDestructive ? 'danger' : 'muted'} />}
              <AppText color={isDestructive ? 'danger' : 'body'} className="flex-1">
                {label}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </Animated.View>
  );
}
