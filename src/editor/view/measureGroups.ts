const PAUSE_MS = 40;

/**
 * WebKit does not hold the scroll position when a group's guessed height gives way to its real one, so the text
 * would jump as the writer scrolls up. There, each group is laid out once in turn and told its height.
 */
export function measureGroups(text: HTMLElement, scroller: HTMLElement): () => void {
  if (CSS.supports('overflow-anchor', 'auto')) return () => undefined;
  let index = 0;
  let timer = setTimeout(measureNext, PAUSE_MS);

  function measureNext(): void {
    const group = text.children[index] as HTMLElement | undefined;
    if (!group) return;
    timer = setTimeout(measureNext, PAUSE_MS);
    if (group.matches('.undrawn')) return;
    index++;
    const before = group.getBoundingClientRect();
    group.style.setProperty('content-visibility', 'visible');
    const { height } = group.getBoundingClientRect();
    group.style.setProperty('contain-intrinsic-height', `auto ${height}px`);
    group.style.removeProperty('content-visibility');
    if (before.bottom <= scroller.getBoundingClientRect().top) scroller.scrollTop += height - before.height;
  }

  return () => clearTimeout(timer);
}
