const PAGES_BETWEEN_PAUSES = 10;

export function isPauseDue(pagesDone: number): boolean {
  return pagesDone % PAGES_BETWEEN_PAUSES === 0;
}
