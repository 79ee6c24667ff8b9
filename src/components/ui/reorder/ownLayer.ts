import { Platform } from 'react-native';

/** A style for whatever moves. Without it a browser paints the view afresh wherever it goes. */
export const OWN_LAYER: object = Platform.OS === 'web' ? { willChange: 'transform' } : {};
