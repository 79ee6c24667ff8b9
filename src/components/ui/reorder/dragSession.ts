import type { FlashListRef } from '@shopify/flash-list';
import { withTiming } from 'react-native-reanimated';

import { SETTLE_MS, type Drag, type DragStore } from './dragState';
import type { Grip } from './LiftedItem';
import { contains, edgeSpeed, shiftOf, slotNear, type Point, type Slots } from './slots';

export interface DragSetting<Item> {
  readonly list: FlashListRef<Item>;
  readonly store: DragStore;
  readonly grip: Grip;
  readonly items: readonly Item[];
  readonly columns: number;
  readonly paddingHorizontal: number;
  readonly paddingBottom: number;
  readonly hiddenHeight: number;
  groupOf(item: Item): string | null;
  onStep(): void;
  onMove(moved: Item, neighbour: Item): void;
}

export interface DragSession {
  /** Lets the item settle into the slot under it, then reports the move. */
  drop(): void;
  cancel(): void;
}

const NO_SLOT = { x: 0, y: 0, width: 0, height: 0 };
const LONGEST_FRAME_MS = 50;

/** Lifts the item at a point of the list's frame, if a movable one is there, and follows the finger from then on. */
export function startDrag<Item>(setting: DragSetting<Item>, start: Point): DragSession | undefined {
  const { list, store, grip, items, columns, groupOf } = setting;
  if (items.length === 0) return undefined;
  const slots: Slots = { count: items.length, columns, at: (index) => list.getLayout(index) ?? NO_SLOT };
  let scroll = list.getAbsoluteLastScrollOffset();
  const origin = (): Point => ({ x: setting.paddingHorizontal, y: list.getFirstItemOffset() - scroll });
  const inList = ({ x, y }: Point): Point => ({ x: x - origin().x, y: y - origin().y });

  const from = slotNear(slots, inList(start));
  const home = slots.at(from);
  const group = groupOf(items[from]);
  if (group === null || !contains(home, inList(start))) return undefined;

  const hold = { x: inList(start).x - home.x, y: inList(start).y - home.y };
  let to = from;
  let reach: Drag['reach'] = [from, from];
  let isOver = false;
  let frame = 0;
  let lastTime: number | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;

  function scrollAtEdge(finger: Point, elapsed: number): void {
    const { height } = list.getWindowSize();
    const speed = edgeSpeed(finger.y, height - setting.hiddenHeight);
    // An item lifted near an edge stays put until the finger moves towards that edge.
    if (speed * (finger.y - start.y) <= 0) return;
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height + setting.paddingBottom;
    const end = Math.max(contentHeight - height, scroll);
    scroll = Math.min(Math.max(scroll + speed * elapsed, 0), end);
    list.scrollToOffset({ offset: scroll, animated: false, skipFirstItemOffset: true });
  }

  function aim(finger: Point): void {
    const { x, y } = inList(finger);
    let target = slotNear(slots, { x: x - hold.x + home.width / 2, y: y - hold.y + home.height / 2 });
    while (groupOf(items[target]) !== group) target += Math.sign(from - target);
    if (target === to) return;
    to = target;
    reach = [Math.min(reach[0], to), Math.max(reach[1], to)];
    store.setState({ from, to, slots, reach }, true);
    setting.onStep();
  }

  function follow(time: number): void {
    const finger = grip.finger.get();
    scrollAtEdge(finger, Math.min(time - (lastTime ?? time), LONGEST_FRAME_MS));
    aim(finger);
    lastTime = time;
    frame = requestAnimationFrame(follow);
  }

  function cancel(): void {
    cancelAnimationFrame(frame);
    clearTimeout(settling);
    isOver = true;
    store.setState(null, true);
  }

  function drop(): void {
    if (isOver) return;
    isOver = true;
    cancelAnimationFrame(frame);
    aim(grip.finger.get());
    const shift = shiftOf(slots, from, from, to);
    const rest = { x: origin().x + home.x + shift.x + hold.x, y: origin().y + home.y + shift.y + hold.y };
    grip.finger.set(withTiming(rest, { duration: SETTLE_MS }));
    grip.lift.set(withTiming(0, { duration: SETTLE_MS }));
    settling = setTimeout(() => {
      cancel();
      if (to !== from) setting.onMove(items[from], items[to]);
    }, SETTLE_MS);
  }

  grip.hold.set(hold);
  grip.lift.set(withTiming(1, { duration: SETTLE_MS }));
  store.setState({ from, to, slots, reach }, true);
  frame = requestAnimationFrame(follow);
  return { drop, cancel };
}
