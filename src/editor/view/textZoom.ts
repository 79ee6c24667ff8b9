const PROBE_PX = 100;

/**
 * How much larger than asked type is drawn inside `parent`. Android's web view enlarges type by the system's font
 * size and nothing around it, and a DOM component cannot turn that off.
 */
export function measureTextZoom(parent: HTMLElement): number {
  const probe = parent.appendChild(document.createElement('div'));
  probe.style.cssText = `position: absolute; font: ${PROBE_PX}px / 1 sans-serif`;
  probe.textContent = 'x';
  const drawn = probe.offsetHeight;
  probe.remove();
  // A covered screen measures nothing.
  return drawn / PROBE_PX || 1;
}
