import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import grain from '@assets/grain.png';

/** The tooth of the card stock. Its parent's corners are `radius`. */
export const Grain = memo(function Grain({ radius = 16 }: { radius?: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { borderRadius: radius, overflow: 'hidden', pointerEvents: 'none' }]}
    >
      <Image source={grain} resizeMode="repeat" style={{ width: '100%', height: '100%', opacity: 0.04 }} />
    </View>
  );
});
