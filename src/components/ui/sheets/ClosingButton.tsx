import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../primitives/Button';
import { useOverlay } from './Overlay';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  onClosed?: () => void;
}

/** A button in a sheet that closes the sheet first, and then acts. */
export function ClosingButton({ onClosed, ...button }: Props): ReactElement {
  const { close } = useOverlay();
  return <Button {...button} onPress={() => close(onClosed)} />;
}
