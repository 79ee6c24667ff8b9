import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { flushSync } from 'react-dom';

export const LEAST_ZOOM = 0.5;
export const MOST_ZOOM = 4;
const WHEEL_PX_TO_DOUBLE = 200;

interface Point {
  readonly clientX: number;
  readonly clientY: number;
}

const spread = ([a, b]: TouchList): number => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
const middle = ([a, b]: TouchList): Point => ({
  clientX: (a.clientX + b.clientX) / 2,
  clientY: (a.clientY + b.clientY) / 2,
});

/** Zooms a scrolling element by pinch, by Ctrl and the wheel, or by `zoomBy`, keeping one point of it still. */
export function useZoom(scroller: RefObject<HTMLElement | null>): { zoom: number; zoomBy: (factor: number) => void } {
  const [zoom, setZoom] = useState(1);

  function zoomBy(factor: number, about?: Point): void {
    const element = scroller.current!;
    const frame = element.getBoundingClientRect();
    const x = about ? about.clientX - frame.left : frame.width / 2;
    const y = about ? about.clientY - frame.top : frame.height / 2;
    const across = (element.scrollLeft + x) / element.scrollWidth;
    const down = (element.scrollTop + y) / element.firstElementChild!.clientHeight;
    flushSync(() => setZoom((now) => Math.min(Math.max(now * factor, LEAST_ZOOM), MOST_ZOOM)));
    element.scrollTo(across * element.scrollWidth - x, down * element.firstElementChild!.clientHeight - y);
  }

  const onGesture = useEffectEvent(zoomBy);
  useEffect(() => {
    const element = scroller.current!;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    let lastSpread = 0;
    const onTouch = (event: TouchEvent): void => {
      if (event.touches.length !== 2) return;
      if (event.cancelable) event.preventDefault();
      if (event.type === 'touchmove' && lastSpread > 0)
        onGesture(spread(event.touches) / lastSpread, middle(event.touches));
      lastSpread = spread(event.touches);
    };
    const onWheel = (event: WheelEvent): void => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      onGesture(2 ** (-event.deltaY / WHEEL_PX_TO_DOUBLE), event);
    };
    element.addEventListener('touchstart', onTouch, options);
    element.addEventListener('touchmove', onTouch, options);
    element.addEventListener('wheel', onWheel, options);
    return () => listening.abort();
  }, [scroller]);

  return { zoom, zoomBy };
}
