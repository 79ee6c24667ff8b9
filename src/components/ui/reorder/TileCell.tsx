import type { ComponentProps, ReactElement } from 'react';

import { OWN_LAYER } from './ownLayer';
import { ShiftingCell } from './ShiftingCell';
import { TileContent } from './TileContent';

/** A cell of a grid. Tiles cost more to draw than rows do, but their height is known beforehand. */
export function TileCell({ children, ...cell }: ComponentProps<typeof ShiftingCell>): ReactElement {
  return (
    <ShiftingCell {...cell} slidingStyle={OWN_LAYER}>
      <TileContent>{children}</TileContent>
    </ShiftingCell>
  );
}
