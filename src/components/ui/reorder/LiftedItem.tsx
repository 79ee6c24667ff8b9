import { useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useTheme } from '@/theme/useTheme';

import { DragContext } from './dragState';
import type { Point } from './slots';

/** What the finger and the lifted item share with the UI thread. */
export interface Grip {
  /** The finger, within the list's frame. */
  readonly finger: SharedValue<Point>;
  /** The finger, within the lifted item. */
  readonly hold: SharedValue<Point>;
  /** From 0, at rest, to 1, fully lifted. */
  readonly lift: SharedValue<number>;
}

interface Props {
  readonly grip: Grip;
  readonly isGrid: boolean;
  readonly renderAt: (index: number) => ReactNode;
}

// Without this a browser paints the item afresh wherever it moves.
const OWN_LAYER: object = Platform.OS === 'web' ? { willChange: 'transform' } : {};

/** The copy that follows the finger. It is outside the list, whose cells are recycled as it scrolls. */
export function LiftedItem({ grip: { finger, hold, lift }, isGrid, renderAt }: Props): ReactElement | null {
  const store = useContext(DragContext);
  const { colors, shadows } = useTheme();
  const from = useStore(store, (drag) => drag?.from);
  const width = useStore(store, (drag) => drag?.slots.at(drag.from).width);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - hold.get().x },
      { translateY: finger.get().y - hold.get().y },
      { scale: 1 + lift.get() * (isGrid ? 0.06 : 0.02) },
      { rotate: `${isGrid ? lift.get() * -2 : 0}deg` },
    ],
  }));
  if (from === undefined) return null;
  // A row may have no surface of its own, and a tile hides this one. A blur filter would be redrawn on every frame.
  const raised = { inset: isGrid ? 8 : 0, backgroundColor: colors.raised, boxShadow: shadows.floating };
  return (
    <Animated.View
      aria-hidden
      testID="lifted-item"
      style={[{ position: 'absolute', left: 0, top: 0, width, pointerEvents: 'none' }, OWN_LAYER, position]}
    >
      <View style={[{ position: 'absolute', borderRadius: 16 }, raised]} />
      {renderAt(from)}
    </Animated.View>
  );
}
