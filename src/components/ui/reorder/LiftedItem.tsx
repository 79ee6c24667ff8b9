import { useContext, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useTheme } from '@/theme/useTheme';

import { DragContext } from './dragState';
import { OWN_LAYER } from './ownLayer';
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

/** The copy that follows the finger. It is outside the list, whose cells are recycled as it scrolls. */
export function LiftedItem({ grip: { finger, hold, lift }, isGrid, renderAt }: Props): ReactElement {
  const store = useContext(DragContext);
  const { colors, shadows } = useTheme();
  const from = useStore(store, (drag) => drag?.from);
  // The copy is drawn between frames, but goes at once.
  const isDrawn = useDeferredValue(from) === from;
  const width = useStore(store, (drag) => drag?.slots.at(drag.from).width);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - hold.get().x },
      { translateY: finger.get().y - hold.get().y },
      { scale: 1 + lift.get() * (isGrid ? 0.06 : 0.02) },
      { rotate: `${isGrid ? lift.get() * -2 : 0}deg` },
    ],
  }));
  // A row may have no surface of its own, and a tile hides this one. A blur filter would be redrawn on every frame.
  const raised = { inset: isGrid ? 8 : 0, backgroundColor: colors.raised, boxShadow: shadows.floating };
  // The animated view waits here empty, because mounting it would hold up the lift.
  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', left: 0, top: 0, pointerEvents: 'none' }, OWN_LAYER, position]}
    >
      {from !== undefined && isDrawn && (
        <View testID="lifted-item" style={{ width }}>
          <View style={[{ position: 'absolute', borderRadius: 16 }, raised]} />
          {renderAt(from)}
        </View>
      )}
    </Animated.View>
  );
}
