import type { ReactElement, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';

import { unlessSecondTap } from './secondTap';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
  /** In a browser, leaves the caret in the text field that has it. */
  keepsFocus?: boolean;
}

interface WebEvent {
  key?: string;
  preventDefault(): void;
}

/** Browsers press only real buttons with the space bar, and move the focus on a click. */
function webHandlers({ keepsFocus, role, onPress, disabled }: TouchableProps): object {
  return {
    onMouseDown: keepsFocus ? (event: WebEvent) => event.preventDefault() : undefined,
    onKeyDown: (event: WebEvent) => {
      if (event.key !== ' ' || !role || role === 'button' || disabled) return;
      event.preventDefault();
      onPress?.(event as never);
    },
  };
}

/** Whatever can be tapped: a button unless `role` says otherwise, big enough for a thumb, dimmed while pressed. */
export function Touchable(props: TouchableProps): ReactElement {
  const { className = '', keepsFocus: _keepsFocus, ...rest } = props;
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${rest.disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...(Platform.OS === 'web' && webHandlers(props))}
      {...rest}
      onPress={rest.onPress && unlessSecondTap(rest.onPress)}
    />
  );
}
