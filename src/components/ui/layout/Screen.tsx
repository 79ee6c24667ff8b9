import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  /** Uses a tablet's whole width, instead of one readable column. */
  wide?: boolean;
  children: ReactNode;
}

/** Clears the status bar and the notch. What scrolls inside it clears the bottom itself. */
export function Screen({ wide, children }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 items-center bg-screen" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View role="main" className={`w-full flex-1 ${wide ? '' : 'max-w-content'}`}>
        {children}
      </View>
    </View>
  );
}
