const PAUSE_MS = 40;

/**
 * WebKit does not hold the scroll position when a group's guessed height gives way to its real one, so the text
 * would jump as the writer scrolls up. There, each group is laid out once in turn and told its height.
 */
export function measureGroups(text: HTMLElement, scroller: HTMLElement): () => void {
  if (CSS.supports('overflow-anchor', 'auto')) return () => undefined;
  const groups = [...text.children] as HTMLElement[];
  let timer = setTimeout(measureNext, PAUSE_MS);

  function measureNext(): void {
    const group = groups.shift();
    if (!group) return;
    const before = group.getBoundingClientRect();
    group.style.setProperty('content-visibility', 'visible');
    const { height } = group.getBoundingClientRect();
    group.style.setProperty('contain-intrinsic-height', `auto ${height}px`);
    group.style.removeProperty('content-visibility');
    if (before.bottom <= scroller.getBoundingClientRect().top) scroller.scrollTop += height - before.height;
    timer = setTimeout(measureNext, PAUSE_MS);
  }

  return () => clearTimeout(timer);
}
