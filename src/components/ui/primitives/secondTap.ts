import type { GestureResponderEvent } from 'react-native';

type PressHandler = (event: GestureResponderEvent) => void;

/** `pointerType` and `detail`, the count of clicks, are a browser's. A key's click counts none. */
interface Press {
  readonly control: unknown;
  readonly time: number;
  readonly pageX: number;
  readonly pageY: number;
  readonly pointerType?: string;
  readonly detail?: number;
}

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 24;

let lastPress: Press | undefined;

function completesDoubleTap(first: Press, second: Press): boolean {
  if (second.detail === 0) return false;
  if (second.pointerType === 'mouse') return second.detail !== 1;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return second.time - first.time < DOUBLE_TAP_MS && distance < DOUBLE_TAP_REACH;
}

/** A double tap never presses what its first tap put under the finger. One control can still be tapped repeatedly. */
export function unlessSecondTap(onPress: PressHandler): PressHandler {
  return (event) => {
    // Assistive technology may press without an event.
    if (!event?.nativeEvent) return onPress(event);
    const { pageX, pageY, pointerType, detail } = event.nativeEvent as unknown as Press;
    const press = { control: event.currentTarget, time: event.timeStamp, pageX, pageY, pointerType, detail };
    if (lastPress && lastPress.control !== press.control && completesDoubleTap(lastPress, press)) return undefined;
    lastPress = press;
    return onPress(event);
  };
}
