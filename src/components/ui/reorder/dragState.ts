import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Slots } from './slots';

export interface Drag {
  readonly from: number;
  readonly to: number;
  readonly slots: Slots;
  /** The first and last slots that the item has been over. No cell outside them has had to move. */
  readonly reach: readonly [first: number, last: number];
}

/** Outside React, so that a drag redraws only the cells that move. */
export type DragStore = StoreApi<Drag | null>;

export const createDragStore = (): DragStore => createStore<Drag | null>(() => null);

export const DragContext = createContext<DragStore>(createDragStore());

export const SETTLE_MS = 160;
